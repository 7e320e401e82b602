const MIN_CELL_WIDTH = 62;
const CELL_PADDING = 10;
/** The mean advance of a letter in a tile's label at font scale 1. */
const CHARACTER_WIDTH = 6.1;

/** Returns the column count with the fewest, evenly filled rows in which no word of `labels` breaks. */
export function computeColumnCount(
  labels: readonly string[],
  gridWidth: number,
  fontScale: number,
): number {
  const wordLengths = labels.flatMap((label) => label.split(/\s/)).map((word) => word.length);
  const cellWidth = Math.max(
    MIN_CELL_WIDTH,
    Math.max(...wordLengths) * CHARACTER_WIDTH * fontScale + CELL_PADDING,
  );
  const maxColumnCount = Math.max(1, Math.floor(gridWidth / cellWidth));
  return Math.ceil(labels.length / Math.ceil(labels.length / maxColumnCount));
}
