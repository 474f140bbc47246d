import { isLocked } from './access';

const itemIds = ['int-min3', 'int-p4', 'int-maj6'];

test('a weak-spot drill needs Premium even when all its sounds are free', () => {
  expect(isLocked({ active: false }, { kind: 'weak', itemIds })).toBe(true);
  expect(isLocked({ active: true }, { kind: 'weak', itemIds })).toBe(false);
  expect(isLocked({ active: false }, { kind: 'custom', itemIds })).toBe(false);
});
