import { buildEntry } from '../../../test/buildEntry';
import { addTag, listRecentTags, removeTag } from '../tags';

it('trims an added tag', () => {
  expect(addTag([], '  coffee ')).toEqual(['coffee']);
});

it.each(['', '  ', 'CAFÉ', 'cafe\u0301'])('does not add %j to ["café"]', (text) => {
  expect(addTag(['café'], text)).toEqual(['café']);
});

it('removes a tag that differs in case', () => {
  expect(removeTag(['Dairy', 'coffee'], 'dairy')).toEqual(['coffee']);
});

it('lists up to maxCount distinct tags, most recent first', () => {
  const entries = [['beans'], ['coffee'], ['dairy'], ['Coffee']].map((tags) =>
    buildEntry({ tags }),
  );

  expect(listRecentTags(entries, 2)).toEqual(['Coffee', 'dairy']);
});
