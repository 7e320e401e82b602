// Words and regular expression sources for text that has passed through foldText.

/** The names and abbreviations of each month, starting with January. */
export const MONTH_NAMES = [
  'jan|january|ene|enero|janeiro|januar|janner|janv|janvier',
  'feb|february|febrero|fev|fevereiro|febr|februar|fevr|fevrier',
  'mar|march|marzo|marco|marz|maerz|mrz|mars',
  'apr|april|abr|abril|avr|avril',
  'may|mayo|mai|maio',
  'jun|june|junio|junho|juni|juin',
  'jul|july|julio|julho|juli|juil|juill|juillet',
  'aug|august|ago|agosto|aou|aout',
  'sep|sept|september|septiembre|setiembre|set|setembro|septembre',
  'oct|october|octubre|out|outubro|okt|oktober|octobre',
  'nov|november|noviembre|novembro|novembre',
  'dec|december|dic|diciembre|dez|dezembro|dezember|decembre',
];

export const WEEKDAY_NAMES = [
  '(?:mon|tues|wednes|thurs|fri|satur|sun)day|mon|tues?|wed|thu|thurs?|fri|sat|sun',
  'lunes|martes|miercoles|jueves|viernes|sabado|domingo|lun|mar|mie|jue|vie|sab|dom',
  '(?:segunda|terca|quarta|quinta|sexta)(?:[- ]feira)?|seg|ter|qua|qui|sex',
  '(?:mon|diens|donners|frei|sams|sonn)tag|mittwoch|sonnabend|mo|di|mi|do|fr|sa|so',
  '(?:lun|mar|mercre|jeu|vendre|same)di|dimanche|mer|jeu|ven|sam|dim',
].join('|');

export const CHINESE_WEEKDAY_NAMES = '(?:星期|礼拜|周|週)[一二三四五六日天]';

/** Words between a weekday, a date and a time. */
export const CONNECTOR_WORDS = 'at|on|the|a las?|el|as|a|um|den|le';

export const NOON_NAMES = 'noon|midday|mediodia|meio[- ]dia|midi';

/** Words before and between the two times of a range. */
export const RANGE_START_WORDS = 'from|desde|de|das|von|从';
export const RANGE_WORDS = 'to|until|a|hasta|as|ate|bis';

/** The UTC offset in hours of zone abbreviations. CST, AST and IST each name several zones. */
export const ZONE_OFFSET_HOURS: Record<string, number> = {
  hst: -10,
  akst: -9,
  akdt: -8,
  pst: -8,
  pdt: -7,
  mst: -7,
  mdt: -6,
  cdt: -5,
  est: -5,
  edt: -4,
  brt: -3,
  bst: 1,
  cet: 1,
  mez: 1,
  cest: 2,
  mesz: 2,
  eet: 2,
  eest: 3,
  jst: 9,
  aest: 10,
  aedt: 11,
};

export const DAY_PERIOD_NAMES = {
  am: 'a\\.? ?m\\.?|a|(?:in the )?morning|de la (?:manana|madrugada)|da (?:manha|madrugada)|morgens|vorm\\.?|vormittags|fruh|du matin|上午|早上|早晨|清晨|凌晨|早',
  pm: "p\\.? ?m\\.?|p|(?:in the )?afternoon|de la tarde|da tarde|nachm\\.?|nachmittags|de l['’]apres-midi|下午",
  midday: 'mittags|del mediodia|中午',
  evening: '(?:in the )?evening|de la noche|da noite|abends|du soir|晚上|傍晚|晚',
};
