/** Returns a [key, text] pair for each string of a nested translation. */
export function listStrings(translation, keyPrefix = '') {
  return Object.entries(translation).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + name, value]]
      : listStrings(value, `${keyPrefix}${name}.`),
  );
}
