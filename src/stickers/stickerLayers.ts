import type { Shape, StoolColor } from '../entries/entry';
import { SPARKLES_PATH, STICKER_GEOMETRY } from './stickerGeometry';

export interface StickerOptions {
  /** `null` selects the generic sticker. */
  shape: Shape | null;
  /** `null` selects brown. */
  color: StoolColor | null;
  /** Width and height in points. */
  size: number;
  isGolden?: boolean;
}

/** One SVG path. Renderers draw every stroke with round caps and joins. */
export interface StickerLayer {
  name: string;
  path: string;
  fill: string;
  stroke?: { color: string; width: number };
}

interface StickerTint {
  base: string;
  underside: string;
  highlight: string;
  face: string;
}

const STICKER_TINTS: Record<StoolColor, StickerTint> = {
  brown: { base: '#B27A4C', underside: '#905C35', highlight: '#D9A97C', face: '#38221A' },
  darkBrown: { base: '#74492F', underside: '#573421', highlight: '#A1755A', face: '#FFF3DF' },
  yellow: { base: '#E9BC4F', underside: '#CE9934', highlight: '#FAE29C', face: '#4A3226' },
  green: { base: '#8CA25C', underside: '#6C8344', highlight: '#BDCE92', face: '#2B2F1A' },
  black: { base: '#413B3F', underside: '#29252A', highlight: '#756D74', face: '#FFF3DF' },
  red: { base: '#CE604D', underside: '#A84538', highlight: '#EE9C88', face: '#3D1A16' },
  pale: { base: '#DCCBAA', underside: '#BBA580', highlight: '#F8F0DF', face: '#4A3226' },
};

const CREAM = '#FFF9EC';
const GOLD = '#E8AC2A';
const BLUSH = 'rgba(244, 150, 128, 0.7)';

// Both strokes are centred on the die-cut path, so the outer one shows only beyond the inner one.
const PLAIN_BORDER = {
  outer: { color: '#DCCDB2', width: 12.5 },
  inner: { color: CREAM, width: 9.5 },
};
const GOLDEN_BORDER = {
  outer: { color: GOLD, width: 14 },
  inner: { color: '#FFF0BE', width: 4.5 },
};

/** Returns the paths of a sticker in paint order, in STICKER_VIEW_BOX coordinates. */
export function buildStickerLayers({
  shape,
  color,
  isGolden,
}: Omit<StickerOptions, 'size'>): StickerLayer[] {
  const geometry = STICKER_GEOMETRY[shape ?? 'generic'];
  const tint = STICKER_TINTS[color ?? 'brown'];
  const { outer, inner } = isGolden ? GOLDEN_BORDER : PLAIN_BORDER;
  const dieCut = geometry.dieCut ?? geometry.body;

  const layers: StickerLayer[] = [
    { name: 'outerBorder', path: dieCut, fill: 'none', stroke: outer },
    { name: 'innerBorder', path: dieCut, fill: inner.color, stroke: inner },
    { name: 'underside', path: geometry.body, fill: tint.underside },
    { name: 'surface', path: geometry.surface, fill: tint.base },
    {
      name: 'highlight',
      path: geometry.highlight,
      fill: 'none',
      stroke: { color: tint.highlight, width: 3.6 },
    },
    { name: 'cheeks', path: geometry.cheeks, fill: BLUSH },
    { name: 'face', path: geometry.face, fill: tint.face },
  ];
  if (isGolden) {
    layers.push({
      name: 'sparkles',
      path: SPARKLES_PATH,
      fill: '#FFE488',
      stroke: { color: '#CF9218', width: 2 },
    });
  }
  return layers;
}
