import { TRANSLATIONS } from '../translations';
import { listStrings } from './listStrings';

const BANNED_PATTERNS = {
  diagnosis:
    /diagnos|constipat|diarrh|\bIB[SD]\b|colitis|crohn|cancer|disease|disorder|h(a)?emorrhoid/i,
  verdict: /\b((un)?healthy|abnormal|ideal|perfect|irregular|too (often|rarely)|well done)\b/i,
  score: /\b(scores?|grades?|ratings?|goals?)\b/i,
  streak: /\b(streaks?|missed a day|keep it up)\b/i,
};

/** Articles cite health sources, and disclaimers state that the app gives no diagnosis. */
const EXEMPT_KEY_PATTERN = /^facts\.articles\.|^help\.terms\.|disclaimer$/i;

it.each(Object.entries(BANNED_PATTERNS))(
  'keeps %s wording out of the interface strings',
  (_name, pattern) => {
    const matches = listStrings(TRANSLATIONS.en).filter(
      ([key, text]) => !EXEMPT_KEY_PATTERN.test(key) && pattern.test(text),
    );

    expect(matches).toEqual([]);
  },
);
