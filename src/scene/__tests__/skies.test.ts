import { computeContrastRatio } from '../../../test/computeContrastRatio';
import { DARK_THEME_SKIES, LIGHT_THEME_SKIES } from '../skies';

it.each([...Object.values(LIGHT_THEME_SKIES), ...Object.values(DARK_THEME_SKIES)])(
  'has a contrast of at least 4.5 for $text on the upper stops of $gradient',
  ({ text, gradient: [top, middle] }) => {
    expect(computeContrastRatio(text, top)).toBeGreaterThanOrEqual(4.5);
    expect(computeContrastRatio(text, middle)).toBeGreaterThanOrEqual(4.5);
  },
);
