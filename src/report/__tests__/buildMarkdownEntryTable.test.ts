import fc from 'fast-check';
import { marked } from 'marked';
import { buildEntry } from '../../../test/buildEntry';
import { createFormatters } from '../../i18n/createFormatters';
import { i18n } from '../../i18n/i18n';
import { buildMarkdownEntryTable } from '../buildMarkdownEntryTable';

const OPTIONS = { t: i18n.t, formatters: createFormatters('en-GB', true), includesNotes: true };

function buildRow(overrides, options = OPTIONS) {
  return buildMarkdownEntryTable([buildEntry(overrides)], options).split('\n')[2];
}

/** Returns the inline tokens of the note's cell, as a Markdown parser reads them. */
function parseNoteCell(note) {
  const [table] = marked.lexer(buildMarkdownEntryTable([buildEntry({ note })], OPTIONS));
  return table.rows[0].at(-1).tokens;
}

it('lists every recorded detail except coordinates', () => {
  const row = buildRow({
    durationSec: 270,
    shape: 6,
    color: 'darkBrown',
    amount: 'large',
    feeling: 'strained',
    odor: 'strong',
    bloating: 'a lot',
    blood: true,
    stickyToilet: true,
    placeGroup: 'work',
    urgency: 'some',
    pain: 'none',
    mucus: true,
    tags: ['coffee', 'dairy'],
    note: 'After lunch',
    lat: 38.7223,
    lng: -9.1393,
  });

  expect(row).toBe(
    '| 18 Mar 2026 | 08:00 | 4:30 | 6 · Mush | Dark brown ' +
      '| Blood; Mucus; Pain: None; Urgency: Some; Bloating: A lot; Feeling: Strained ' +
      '| Amount: Large; Odour: Strong; Place: Work; Sticky toilet | coffee; dairy | After lunch |',
  );
});

it('leaves the cells of unrecorded details empty', () => {
  expect(buildRow({})).toBe('| 18 Mar 2026 | 08:00 |  |  |  |  |  |  |  |');
});

it('omits the note column when includesNotes is false', () => {
  const row = buildRow({ note: 'Private' }, { ...OPTIONS, includesNotes: false });

  expect(row).toBe('| 18 Mar 2026 | 08:00 |  |  |  |  |  |  |');
});

it('adds the local time of an entry recorded in another zone', () => {
  expect(buildRow({ utcOffsetMinutes: 540 })).toContain('| 08:00 (21:00 local time) |');
});

it('keeps a multi-line note in one row', () => {
  expect(buildRow({ note: 'one\r\ntwo\nthree' })).toContain('| one<br>two<br>three |');
});

it('renders any combination of Markdown syntax in a note as literal text', () => {
  const fragments = [
    ...'\\`*_[]()<>|#~&!-a',
    '<script>',
    '&amp;',
    'https://example.org',
    'www.example.org',
    'me@example.org',
    'x y',
  ];
  const notes = fc.string({ unit: fc.constantFrom(...fragments), minLength: 1 });

  fc.assert(
    fc.property(notes, (note) => {
      const tokens = parseNoteCell(note);

      expect(tokens.filter(({ type }) => type !== 'text' && type !== 'escape')).toEqual([]);
      expect(tokens.map(({ text }) => text).join('')).toBe(note);
    }),
    { seed: 1, numRuns: 300 },
  );
});
