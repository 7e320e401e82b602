import { XMLValidator } from 'fast-xml-parser';

import { COLORS, SHAPES } from '../../entries/entry';
import { buildStickerSvg } from '../buildStickerSvg';

const ALL_VARIANTS = [...SHAPES, null].flatMap((shape) =>
  COLORS.flatMap((color) =>
    [false, true].map((isGolden) => buildStickerSvg({ shape, color, size: 28, isGolden })),
  ),
);

it('returns well-formed XML for every variant', () => {
  expect(ALL_VARIANTS.filter((svg) => XMLValidator.validate(svg) !== true)).toEqual([]);
});

it('returns distinct markup for every shape, colour and golden state', () => {
  expect(new Set(ALL_VARIANTS).size).toBe(8 * 7 * 2);
});

it('uses no id or reference that could collide in one document', () => {
  expect(ALL_VARIANTS.join('')).not.toMatch(/\bid=|url\(|href/);
});

it('sets width and height to size', () => {
  expect(buildStickerSvg({ shape: 4, color: 'green', size: 36 })).toContain(
    'width="36" height="36"',
  );
});

it('uses brown when color is null', () => {
  const expected = buildStickerSvg({ shape: 4, color: 'brown', size: 28 });

  expect(buildStickerSvg({ shape: 4, color: null, size: 28 })).toBe(expected);
});

it('keeps the tint and adds a gold border when isGolden is true', () => {
  const greenFill = 'fill="#8CA25C"';
  const goldStroke = 'stroke="#E8AC2A"';
  const plainSvg = buildStickerSvg({ shape: 4, color: 'green', size: 28 });
  const goldenSvg = buildStickerSvg({ shape: 4, color: 'green', size: 28, isGolden: true });

  expect(plainSvg).toContain(greenFill);
  expect(plainSvg).not.toContain(goldStroke);
  expect(goldenSvg).toContain(greenFill);
  expect(goldenSvg).toContain(goldStroke);
});
