import { asSeen, tidy } from './typedText';

test('no character that draws nothing is seen', () => {
  const blank =
    /[\p{Default_Ignorable_Code_Point}\p{Cc}\p{White_Space}\u2800]/u;
  const seen = [];
  for (let code = 0; code <= 0xe0fff; code++) {
    const character = String.fromCodePoint(code);
    if (blank.test(character) && asSeen(character) !== '') {
      seen.push(code.toString(16));
    }
  }
  expect(seen).toEqual([]);
});

test('a flood of accents is cut before it is normalised', () => {
  const normalize = jest.spyOn(String.prototype, 'normalize');
  tidy(`a${'\u0323\u0301'.repeat(20_000)}`);
  expect(normalize.mock.contexts.map(text => text.length)).toEqual([1000]);
  normalize.mockRestore();
});
