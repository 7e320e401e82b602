import { buildEntry } from '../../../test/buildEntry';
import { buildSearchIndex, EMPTY_QUERY, searchEntries } from '../searchEntries';

const index = buildSearchIndex([
  buildEntry({ id: 'a', note: 'Crème brûlée', shape: 4, color: 'brown', pain: 'none' }),
  buildEntry({ id: 'b', note: 'late (again?)', tags: ['CAFÉ'], shape: 6, blood: true }),
  buildEntry({ id: 'c', note: '吃了火锅', shape: 6, color: 'red', pain: 'some' }),
]);

it.each([
  ['a note without case or accents', { text: 'CREME' }, ['a']],
  ['a tag without case or accents', { text: 'cafe' }, ['b']],
  ['words from the note and the tags together', { text: ' café  late ' }, ['b']],
  ['regular expression syntax literally', { text: '(again?' }, ['b']],
  ['part of a Chinese sentence', { text: '火锅' }, ['c']],
  ['a shape, latest first', { shapes: [6] }, ['c', 'b']],
  ['any of several colours', { colors: ['brown', 'red'] }, ['c', 'a']],
  ['a symptom whose level is not "none"', { symptoms: ['pain'] }, ['c']],
  ['all filter groups together', { shapes: [6], symptoms: ['blood'] }, ['b']],
])('matches %s', (_title, query, expectedIds) => {
  const results = searchEntries(index, { ...EMPTY_QUERY, ...query });

  expect(results.map(({ id }) => id)).toEqual(expectedIds);
});
