import fc from 'fast-check';
import { marked } from 'marked';
import { buildEntries, buildEntry, parseLocalTime, TEST_NOW } from '../../../test/buildEntry';
import { getTrailingDaysRange } from '../../entries/days';
import { createFormatters } from '../../i18n/createFormatters';
import { i18n } from '../../i18n/i18n';
import { DAY_MS, HOUR_MS } from '../../utils/timeUnits';
import { buildReportHtml } from '../buildReportHtml';
import { buildReportMarkdown } from '../buildReportMarkdown';
import { buildReportSummary } from '../buildReportSummary';
import { getPageSize } from '../pageSize';

/** The range is March 5 to 18. */
const OPTIONS = {
  t: i18n.t,
  formatters: createFormatters('en-GB', true),
  language: 'en-GB',
  page: getPageSize('GB'),
  range: getTrailingDaysRange(TEST_NOW, 14),
  now: TEST_NOW,
  includesNotes: true,
};

/** The gaps inside the range are 15, 81, 24 and 72 hours. */
const LOG = Object.entries({
  '2026-02-20T08:00': { shape: 1, blood: true },
  '2026-03-09T08:00': { shape: 2, color: 'brown', durationSec: 600, pain: 'strong', blood: true },
  '2026-03-09T23:00': { shape: 4, color: 'brown', durationSec: 90, pain: 'none', blood: true },
  '2026-03-13T08:00': { shape: 4, color: 'green', durationSec: 200, pain: 'some' },
  '2026-03-14T08:00': { shape: 7 },
  '2026-03-17T08:00': { blood: true },
}).map(([time, details]) => buildEntry({ startAt: parseLocalTime(time), ...details }));

function listRows(table) {
  return table.rows.map((cells) => cells.join(' | ').replace(/\s/g, ' ').trim());
}

describe('buildReportSummary', () => {
  const { figures, tables } = buildReportSummary(LOG, OPTIONS);

  it('computes the headline figures from the entries in the range', () => {
    expect(figures.map(({ label, value, caption }) => [label, value, caption])).toEqual([
      ['Entries', '5', undefined],
      ['Days with an entry', '4 of 14', 'Longest run without: 4 days'],
      ['Average per day', '0.4', 'Most in a day: 2'],
      ['Average per week', '2.5', undefined],
      ['Median gap', '2 days', undefined],
      ['Longest gap', '3 days 9 h', '9 Mar – 13 Mar'],
      ['Night entries', '1 of 5', '22:00 – 05:00'],
      ['Median duration', '3 min 20 s', 'Longest: 10 min'],
    ]);
  });

  it('states shape shares among the entries that record a shape', () => {
    expect([...listRows(tables.shapes), tables.shapes.footnote]).toEqual([
      'Hard (1–2) | 1 of 4 (25%)',
      'Middle (3–5) | 2 of 4 (50%)',
      'Loose (6–7) | 1 of 4 (25%)',
      'Not recorded in 1 entry.',
    ]);
  });

  it('states that a symptom is not recorded instead of counting zero', () => {
    expect(listRows(tables.symptoms).slice(0, 2)).toEqual([
      'Urgency | Not recorded |',
      'Pain | 2 of 3 (67%) | 1',
    ]);
  });

  it('lists the dates of flagged entries, with blood first', () => {
    expect(listRows(tables.flags)).toEqual([
      'Blood | 3 of 5 | 17 Mar; 9 Mar (×2)',
      'Shape 7 · Liquid | 1 of 5 | 14 Mar',
    ]);
  });

  it('counts the flagged days whose dates it omits', () => {
    const log = buildEntries({ count: 10, intervalMs: DAY_MS, blood: true });

    expect(listRows(buildReportSummary(log, OPTIONS).tables.flags)[0]).toMatch(
      /; 12 Mar; and 3 earlier days$/,
    );
  });

  it('rounds a partial share neither to 0% nor to 100%', () => {
    const log = [
      ...buildEntries({ count: 299, intervalMs: HOUR_MS, color: 'brown' }),
      buildEntry({ startAt: TEST_NOW, color: 'red' }),
    ];

    expect(listRows(buildReportSummary(log, OPTIONS).tables.colors)).toEqual([
      'Brown | 299 of 300 (> 99%)',
      'Red | 1 of 300 (< 1%)',
    ]);
  });

  it('names the first day of a log that starts inside the range', () => {
    expect(buildReportSummary(LOG.slice(1), OPTIONS).logStartNote).toContain('9 Mar 2026');
  });
});

describe.each([
  ['buildReportHtml', buildReportHtml],
  ['buildReportMarkdown', buildReportMarkdown],
])('%s', (_, buildReport) => {
  it('contains every figure and table cell of the summary', () => {
    const { figures, tables, period } = buildReportSummary(LOG, OPTIONS);
    const cells = Object.values(tables).flatMap(({ rows }) => rows.flat());
    const expectedTexts = [period, ...figures.map(({ value }) => value), ...cells];

    const report = buildReport(LOG, OPTIONS);

    expect(expectedTexts.filter((text) => !report.includes(text))).toEqual([]);
  });

  it('states that the log is self-recorded', () => {
    expect(buildReport(LOG, OPTIONS)).toContain('Self-recorded. This is not a diagnosis.');
  });

  it.each([true, false])('contains notes only on request (includesNotes %s)', (includesNotes) => {
    const report = buildReport([buildEntry({ note: 'Private' })], { ...OPTIONS, includesNotes });

    expect(report.includes('Private')).toBe(includesNotes);
  });

  it('is identical with and without coordinates', () => {
    const locatedLog = LOG.map((entry) => ({ ...entry, lat: 38.7223, lng: -9.1393 }));

    expect(buildReport(locatedLog, OPTIONS)).toBe(buildReport(LOG, OPTIONS));
  });
});

describe.each([
  ['HTML', (log) => buildReportHtml(log, OPTIONS)],
  ['rendered Markdown', (log) => marked.parse(buildReportMarkdown(log, OPTIONS))],
])('user text in %s', (_, renderHtml) => {
  const fragments = [...'|#*`\\"\'<>&', '<script>', '</td>', '<!--', '![a](b)', '# a', '&lt;'];
  const texts = fc.string({ unit: fc.constantFrom(...fragments), minLength: 1 });
  const namedEntities = { lt: '<', gt: '>', amp: '&', quot: '"' };

  function parseReport(details) {
    const html = renderHtml([buildEntry(details)]);
    return {
      tagNames: html.match(/<[^\s>]*/g),
      text: html.replace(/&(?:#(\d+)|(\w+));/g, (_entity, code, name) =>
        code ? String.fromCharCode(code) : namedEntities[name],
      ),
    };
  }

  it.each([
    ['note', (text) => ({ note: text })],
    ['tag', (text) => ({ tags: [text] })],
  ])('keeps a %s as text that adds no element', (_field, buildDetails) => {
    const expectedTagNames = parseReport(buildDetails('plain')).tagNames;

    fc.assert(
      fc.property(texts, (userText) => {
        const { tagNames, text } = parseReport(buildDetails(userText));

        expect(tagNames).toEqual(expectedTagNames);
        expect(text).toContain(`>${userText}</td>`);
      }),
      { seed: 1, numRuns: 30, examples: [['<script>alert(1)</script> | # a']] },
    );
  });
});

describe('the HTML entry table', () => {
  const log = buildEntries({ count: 120, intervalMs: HOUR_MS }).map((entry, index) => ({
    ...entry,
    tags: [`row-${index}`],
  }));
  const html = buildReportHtml(log, OPTIONS);

  it('repeats its header on each page', () => {
    const pages = html.split('<section class="entries">').slice(1);

    expect(pages.map((page) => page.includes('<th>Date</th>'))).toEqual([true, true, true]);
  });

  it('lists each entry once, in time order', () => {
    expect(html.match(/row-\d+/g)).toEqual(log.flatMap((entry) => entry.tags));
  });
});
