import { needsPremium } from './access';

const pools = [{ itemIds: ['int-min3', 'int-p4', 'int-maj6'] }];

test('a weak-spot drill needs Premium even when all its sounds are free', () => {
  expect(needsPremium({ active: false }, { kind: 'weak', pools })).toBe(true);
  expect(needsPremium({ active: true }, { kind: 'weak', pools })).toBe(false);
  expect(needsPremium({ active: false }, { kind: 'custom', pools })).toBe(
    false,
  );
});
