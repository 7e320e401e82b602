import { computeContrastRatio } from '../../../test/computeContrastRatio';
import { DARK_COLORS, LIGHT_COLORS } from '../tokens';

const SURFACES = ['background', 'card', 'sheet', 'track', 'accentSurface'];

const TEXT_PAIRS = [
  ...['text', 'secondaryText', 'accentText', 'danger', 'onAmberBadge'].flatMap((foreground) =>
    SURFACES.map((background) => [foreground, background]),
  ),
  ['onPrimary', 'primary'],
  ['onGreenBadge', 'greenBadge'],
  ['onAmberBadge', 'amberBadge'],
  ['onInverseSurface', 'inverseSurface'],
  ['inverseAccent', 'inverseSurface'],
  ['card', 'text'],
];

const CONTROL_PAIRS = ['primary', 'controlOutline'].flatMap((foreground) =>
  ['background', 'card', 'sheet'].map((background) => [foreground, background]),
);

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_name, colors) => {
  function listPairsBelow(pairs, minRatio) {
    return pairs.filter(
      ([foreground, background]) =>
        computeContrastRatio(colors[foreground], colors[background]) < minRatio,
    );
  }

  it('has a contrast of at least 4.5 for each text pair', () => {
    expect(listPairsBelow(TEXT_PAIRS, 4.5)).toEqual([]);
  });

  it('has a contrast of at least 3 for each control outline', () => {
    expect(listPairsBelow(CONTROL_PAIRS, 3)).toEqual([]);
  });
});
