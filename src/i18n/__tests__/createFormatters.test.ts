import { parseLocalTime } from '../../../test/buildEntry';
import { createFormatters } from '../createFormatters';

const timestamp = parseLocalTime('2026-03-04T20:05');

it.each([
  ['en-US', 'Mar 4, 2026'],
  ['en-GB', '4 Mar 2026'],
  ['zh-CN', '2026年3月4日'],
])('formats a date for %s as %s', (locale, expectedText) => {
  expect(createFormatters(locale, null).formatDate(timestamp)).toBe(expectedText);
});

it('prefers uses24HourClock to the clock of the locale', () => {
  expect(createFormatters('en-US', true).formatTime(timestamp)).toBe('20:05');
});

it('formats a number with the separators of the locale', () => {
  expect(createFormatters('de-DE', null).formatNumber(1234.56)).toBe('1.234,6');
});

it('capitalises the month heading of a language with lower-case months', () => {
  expect(createFormatters('fr-FR', null).formatMonthYear(timestamp)).toBe('Mars 2026');
});

it('uses the time zone of Date when the default of Intl differs', () => {
  const { DateTimeFormat } = Intl;
  const constructorSpy = jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locale, options) => new DateTimeFormat(locale, { timeZone: 'Pacific/Honolulu', ...options }),
    );
  const text = createFormatters('en-US', null).formatMonthYear(parseLocalTime('2026-03-01T00:00'));
  constructorSpy.mockRestore();

  expect(text).toBe('March 2026');
});
