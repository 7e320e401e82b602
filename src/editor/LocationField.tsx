export function LocationField(): null {
  return null;
}
