function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/^#(..)(..)(..)$/)
    .slice(1)
    .map((digits) => parseInt(digits, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG 2 contrast ratio of two #RRGGBB colours. */
export function computeContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
