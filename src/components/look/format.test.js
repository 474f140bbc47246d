import { percent } from './format';

test('every score up to 400 answers rounds as whole numbers do, but never up to a whole ten or down to 0%', () => {
  const wrong = [];
  for (let all = 1; all <= 400; all++) {
    for (let right = 0; right <= all; right++) {
      const rounded = Math.floor((200 * right + all) / (2 * all));
      const least = right > 0 ? 1 : 0;
      const most = 10 * Math.floor((10 * right) / all) + 9;
      const expected = `${Math.min(most, Math.max(least, rounded))}%`;
      if (percent(right / all) !== expected) {
        wrong.push(`${right} of ${all}`);
      }
    }
  }
  expect(wrong).toEqual([]);
  expect([23 / 40, 43 / 48, 199 / 200].map(percent)).toEqual([
    '58%',
    '89%',
    '99%',
  ]);
});
