import { percent } from './format';

test('every score up to 400 answers rounds as whole numbers do, and is 0% or 100% only if it is', () => {
  const wrong = [];
  for (let all = 1; all <= 400; all++) {
    for (let right = 0; right <= all; right++) {
      const rounded = Math.floor((200 * right + all) / (2 * all));
      const [least, most] = [right > 0 ? 1 : 0, right < all ? 99 : 100];
      const expected = `${Math.min(most, Math.max(least, rounded))}%`;
      if (percent(right / all) !== expected) {
        wrong.push(`${right} of ${all}`);
      }
    }
  }
  expect(wrong).toEqual([]);
  expect([percent(23 / 40), percent(199 / 200)]).toEqual(['58%', '99%']);
});
