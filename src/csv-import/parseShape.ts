import type { Shape } from '../entries/entry';
import { TRANSLATIONS } from '../i18n/translations';
import { memoizeFunction } from '../utils/memoizeFunction';
import { foldText } from '../utils/foldText';
import {
  getLookupKey,
  indexByLookupKey,
  listSynonymPairs,
  MAX_VALUE_LENGTH,
  type Synonyms,
} from './cellText';
import { MONTH_NAMES } from './dateWords';
import type { ValueParser } from './parseChoice';

/** Descriptions that identify one shape. "Hard", "soft" and "normal" each cover several. */
const SHAPE_SYNONYMS: Record<`${Shape}`, Synonyms> = {
  1: [
    'separated hard lumps, separate hard lumps, hard lumps, pellets, trozos duros separados, bolitas',
    'separate hard lumps like nuts, separate hard lumps like nuts (hard to pass), rabbit droppings',
    'bolinhas, einzelne feste kügelchen, kügelchen, petites billes dures, 羊粪状, 羊屎蛋, 颗粒状, 硬球状',
  ],
  2: [
    'lumpy and sausage like, lumpy sausage, sausage shaped but lumpy, salchicha grumosa',
    'salsicha encaroçada, wurstartig klumpig, saucisse grumeleuse, 香肠状但表面凹凸',
  ],
  3: [
    'sausage shaped with cracks, sausage with cracks, cracked sausage, salchicha con grietas',
    'like a sausage but with cracks on its surface, like a sausage but with cracks on the surface',
    'salsicha com rachaduras, wurstartig mit rissiger oberfläche, saucisse craquelée, 香肠状有裂纹',
  ],
  4: [
    'like a smooth soft sausage or snake, like a smooth soft sousage or snake, smooth sausage',
    'like a sausage or snake smooth and soft',
    'smooth and soft, salchicha lisa y blanda, salsicha lisa e macia, saucisse lisse et molle',
    'wurstartig mit glatter oberfläche, 光滑柔软的香肠状, 香蕉状, 香蕉便',
  ],
  5: [
    'soft blobs with clear cut edges (passed easily)',
    'soft blobs with clear cut edges, soft blobs, trozos blandos, pedaços macios',
    'weiche klümpchen, morceaux mous, 软块状',
  ],
  6: [
    'fluffy pieces with ragged edges a mushy stool',
    'mushy consistency with ragged edges, fluffy pieces with ragged edges, mushy, breiig, 糊状',
  ],
  7: [
    'liquid with no solid pieces, entirely liquid, watery, líquido, líquida, acuosa, aquosa',
    'watery no solid pieces, watery no solid pieces entirely liquid',
    'flüssig, wässrig, liquide, 水样, 水样便, 水状',
  ],
};

/** Words that add nothing to a shape's description. Any other unknown word keeps the cell. */
const FILLER_WORDS = 'a and or like normal ideal stool como una comme une 正常 理想 条';

const CHINESE_DIGITS = '一二三四五六七';
const NUMBER_LABEL =
  'bristol|bss|bsfs|stool|scale|type?|tipo|shape|form[ae]?|no|[tb#]|布里斯托|第|类型';
/** A symbol, or half of an emoji's surrogate pair. */
const EMOJI = '[\\u2600-\\u2bff\\ud800-\\udfff]';
/** "4", "04", "4.0" or "4型". */
const ARABIC_NUMBER = '0?([1-7])(?:[.,]0+)? ?[型类级]?';
const CHINESE_NUMBER = `([${CHINESE_DIGITS}])[型类级]`;
/** Captures the digit or the Chinese digit after any labels, and a description without digits. */
const NUMBER_PATTERN = new RegExp(
  `^(?:(?:${NUMBER_LABEL}|${EMOJI})[ .:_-]*)*(?:${ARABIC_NUMBER}|${CHINESE_NUMBER})(\\D*)$`,
);
const COUNT_UNITS = 'x|×|times?|veces|vez|vezes|mal|fois|次';
/** A count such as "3x", or a date such as "4-Mar", which is how a spreadsheet saves "3-4". */
const COUNT_OR_DATE_PATTERN = new RegExp(
  `^\\d+[ ./-]*(?:${COUNT_UNITS}|${MONTH_NAMES.join('|')})\\.?$`,
);
/** A Latin word, or one character of another script. */
const WORD_PATTERN = /[a-z]+|[^a-z\s,.:;()·、-]/g;

function listWords(text: string): string[] {
  return foldText(text).match(WORD_PATTERN) ?? [];
}

/** Returns a parser for "4", "Type 4", "4 - smooth" or a description. "3-4" has no shape. */
export function createShapeParser(): ValueParser<Shape> {
  const pairs = [
    ...listSynonymPairs<string>(SHAPE_SYNONYMS),
    ...Object.values(TRANSLATIONS)
      .flatMap(({ entry }) => Object.entries(entry.shapes))
      .map(([shape, label]): [string, string] => [label, shape]),
  ];
  const shapesByKey = indexByLookupKey(pairs);
  const getDescriptionWords = memoizeFunction((shape: Shape) => {
    const descriptions = pairs.filter(([, other]) => Number(other) === shape).map(([text]) => text);
    return new Set(listWords([FILLER_WORDS, ...descriptions].join(' ')));
  });

  return (text) => {
    if (text.length > MAX_VALUE_LENGTH || COUNT_OR_DATE_PATTERN.test(foldText(text))) {
      return null;
    }
    const match = NUMBER_PATTERN.exec(foldText(text));
    if (match === null) {
      const shape = shapesByKey.get(getLookupKey(text));
      return shape === undefined ? null : { value: Number(shape) as Shape, isExact: true };
    }
    const [, digit, chineseDigit = '', description = ''] = match;
    const value = Number(digit ?? CHINESE_DIGITS.indexOf(chineseDigit) + 1) as Shape;
    const isExact = listWords(description).every((word) => getDescriptionWords(value).has(word));
    return { value, isExact };
  };
}
