import { parseLocalTime } from '../../../test/buildEntry';
import { parseCsvRow } from '../../../test/importFiles';
import { CHOICE_VALUES, EMPTY_DETAILS } from '../../entries/entry';
import { TRANSLATIONS } from '../../i18n/translations';

const BASE_CELLS = { Date: '2025-03-14', Time: '08:00', Bristol: '4' };

function parseCell(header, text) {
  return parseCsvRow({ ...BASE_CELLS, [header]: text });
}

it.each([
  ['8:05', '08:05'],
  ['20:05:30', '20:05:30'],
  ['12:05 AM', '00:05'],
  ['12:05 pm', '12:05'],
  ['8.05pm', '20:05'],
  ['0805', '08:05'],
  ['8h05', '08:05'],
  ['8.05 Uhr', '08:05'],
  ['3:45 p. m.', '15:45'],
  ['下午3点半', '15:30'],
  ['7:30 (evening)', '19:30'],
  ['12 noon', '12:00'],
  ['3 h de l’après-midi', '15:00'],
])('reads the time "%s" as %s', (text, expectedTime) => {
  expect(parseCell('Time', text)).toMatchObject({
    startAt: parseLocalTime(`2025-03-14T${expectedTime}`),
    note: '',
  });
});

it.each(['about 8:05', '8:05ish', '8:05?', '8:05 (after coffee)', '8:05-8:15', '8:05 AM (CST)'])(
  'reads the qualified time "%s" and keeps its text',
  (text) => {
    expect(parseCell('Time', text)).toMatchObject({
      startAt: parseLocalTime('2025-03-14T08:05'),
      note: `[legacy: Time=${text}]`,
    });
  },
);

it.each([
  ['8:05-8:15', '08:05', 600],
  ['8:05 - 8:15 pm', '20:05', 600],
  ['11:55 to 12:05 pm', '11:55', 600],
  ['8h05 à 8h15', '08:05', 600],
  ['下午3:05-3:15', '15:05', 600],
  ['7-8 pm', '19:00', null],
  ['March 14, 2025 11:55 PM → March 15, 2025 12:05 AM', '23:55', 600],
])(
  'reads the range "%s" as a start at %s and a durationSec of %s',
  (text, expectedTime, durationSec) => {
    expect(parseCell('Time', text)).toMatchObject({
      startAt: parseLocalTime(`2025-03-14T${expectedTime}`),
      durationSec,
    });
  },
);

it('does not read the hyphens of a date in the time column as a range', () => {
  expect(parseCell('Time', '2025-03-14 08:05').startAt).toBe(parseLocalTime('2025-03-14T08:05'));
});

it.each([
  ['8:05:00 AM PST', '-08:00'],
  ['8:05 AM (PDT)', '-07:00'],
  ['08:05 MEZ', '+01:00'],
  ['8:05 AM (GMT-3) → 8:15 AM', '-03:00'],
  ['8:05 → 8:15 (CET)', '+01:00'],
])('reads "%s" with the offset %s', (text, offset) => {
  expect(parseCell('Time', text).startAt).toBe(Date.parse(`2025-03-14T08:05${offset}`));
});

it.each([
  ['', '[legacy: time=unknown]'],
  ['morning', '[legacy: time=unknown; Time=morning]'],
  ['25:00', '[legacy: time=unknown; Time=25:00]'],
])('uses 12:00 for the time "%s"', (text, note) => {
  expect(parseCell('Time', text)).toMatchObject({
    startAt: parseLocalTime('2025-03-14T12:00'),
    note,
  });
});

it.each([
  ['Bristol', 'Type 3', { shape: 3 }],
  ['Bristol', '🟤 Type 3', { shape: 3 }],
  ['Bristol', '3.0', { shape: 3 }],
  ['Bristol', 'Type 4: Like a sausage or snake, smooth and soft', { shape: 4 }],
  ['Bristol', 'Watery, no solid pieces', { shape: 7 }],
  ['Blood Y/N', 'Y', { blood: true }],
  ['Blut ja/nein', 'ja', { blood: true }],
  ['Blood', 'No blood', { blood: false }],
  ['Blood', 'blood', { blood: true }],
  ['Sang', 'pas de sang', { blood: false }],
  ['便血', '没有血', { blood: false }],
  ['Pain 0 to 10', '0', { pain: 'none' }],
  ['Dolor', 'dolor fuerte', { pain: 'strong' }],
  ['Duration', '4,5', { durationSec: 270 }],
  ['Duration', '4:30', { durationSec: 270 }],
  ['Duration', '0:04:30', { durationSec: 270 }],
  ['Duration', '4 min 30 s', { durationSec: 270 }],
  ['Duration', '4m30', { durationSec: 270 }],
  ['Durée', '1h05', { durationSec: 3900 }],
  ['Bis', '08:05', { durationSec: 300 }],
  ['How urgent was it?', 'Not urgent', { urgency: 'none' }],
  ['Duration (sec)', '45', { durationSec: 45 }],
  ['Duration (min)', '240', { durationSec: 14_400 }],
  ['Tags', 'coffee; stress', { tags: ['coffee', 'stress'] }],
  ['Colour', 'N/A', { color: null }],
])('reads "%s" = "%s" exactly', (header, text, expectedValues) => {
  expect(parseCell(header, text)).toMatchObject({ ...expectedValues, note: '' });
});

it.each([
  ['Bristol', '4 - hard to pass', { shape: 4 }],
  ['Blood', 'trace', { blood: true }],
  ['Blood', 'a bit on paper', { blood: true }],
  ['Blood', 'a little blood', { blood: true }],
  ['Blood', 'Yes (bright red)', { blood: true }],
  ['Blood', '++', { blood: true }],
  ['Colour', 'Light brown', { color: 'brown' }],
  ['Colour', 'Red (beetroot)', { color: 'red' }],
  ['Cor', 'Castanha escura', { color: 'darkBrown' }],
  ['Douleurs', 'Fortes', { pain: 'strong' }],
  ['Pain', '2 - moderate', { pain: 'some' }],
  ['Where', 'Grandma’s', { placeGroup: 'other' }],
])('sets the nearest value for "%s" = "%s" and keeps the text', (header, text, expectedValues) => {
  const note = `[legacy: ${header}=${text}]`;

  expect(parseCell(header, text)).toMatchObject({ ...expectedValues, note });
});

it.each([
  ['Bristol', '3-4'],
  ['Bristol', '4-Mar'],
  ['Bristol', '03. Apr'],
  ['Bristol', '3x'],
  ['Bristol', '8'],
  ['Bristol', '4.5'],
  ['Bristol', 'hard'],
  ['Blood', 'not sure'],
  ['Blood', 'no, only when wiping'],
  ['Blood pressure', '120'],
  ['No blood', 'yes'],
  ['Blood/Mucus', 'yes'],
  ['Colour', 'brown, green'],
  ['Colour', 'not black'],
  ['Urine colour', 'yellow'],
  ['Pain', '7'],
  ['Pain', 'not very'],
  ['Pain relief', 'yes'],
  ['Duration (min)', '0'],
  ['Duration (min)', '241'],
  ['Duration', '10-15 min'],
  ['End', '07:00'],
  ['Latitude', '52.5'],
])('sets no value for "%s" = "%s" and keeps the text', (header, text) => {
  expect(parseCell(header, text)).toMatchObject({
    ...EMPTY_DETAILS,
    shape: header === 'Bristol' ? null : 4,
    endAt: null,
    note: `[legacy: ${header}=${text}]`,
  });
});

it('moves the part of a note beyond 500 code points into the legacy block', () => {
  const text = '💩'.repeat(500);

  expect(parseCell('Notes', `${text}and more`).note).toBe(`${text} [legacy: Notes=and more]`);
});

it('keeps a tag list with an overlong tag as text', () => {
  const text = `coffee, ${'x'.repeat(41)}`;

  expect(parseCell('Tags', text)).toMatchObject({
    tags: ['coffee'],
    note: `[legacy: Tags=${text}]`,
  });
});

it.each(Object.keys(TRANSLATIONS))('reads the app’s own labels in language "%s"', (language) => {
  const { fields, choices } = TRANSLATIONS[language].entry;

  for (const [field, values] of Object.entries(CHOICE_VALUES)) {
    const entries = values.map((value) => parseCell(fields[field], choices[field][value]));
    expect(entries.map((entry) => entry[field])).toEqual(values);
  }
});
