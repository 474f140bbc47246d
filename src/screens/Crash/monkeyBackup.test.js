import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { disk } from '../../../testing/fakeFiles';
import { delayedBy } from '../../../testing/fakeStorage';
import { killAndReopen, openApp, tap, wait } from '../../../testing/learner';
import {
  createMonkey,
  findTheWayHome,
  look,
  nameOf,
} from '../../../testing/monkey';

const MOVES = 120;

test(`${MOVES} random moves among Save, Restore, Merge and Reset break nothing`, async () => {
  const storage = await openApp();
  // So that moves land in the middle of the work.
  disk.before = delayedBy(10);
  const move = createMonkey(Platform.OS.length);
  for (let step = 0; step < MOVES; step++) {
    if (look().place !== 'Settings') {
      await findTheWayHome();
      await tap('Settings');
    }
    const view = look();
    const near = view.controls.filter(each =>
      /backup|^Reset/.test(nameOf(each)),
    );
    await move(
      view.dialog || near.length === 0 ? view : { ...view, controls: near },
    );
  }
  await findTheWayHome();
  await wait(1000);
  expect(disk.saved).not.toEqual([]);
  expect(storage.calls).toContainEqual([
    'setMany',
    expect.arrayContaining(['practice']),
  ]);
  expect(disk.cache.size).toBe(0);

  const before = storage.read('practice');
  const reopened = await killAndReopen(storage);
  expect(screen.queryByText(/damaged/)).toBeNull();
  expect(reopened.read('practice')).toEqual(before);
});
