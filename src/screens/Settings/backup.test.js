import { screen } from '@testing-library/react-native';
import { pickBackup, saveBackup } from '../../../testing/backups';
import { disk } from '../../../testing/fakeFiles';
import { kill, openApp, practise, tap } from '../../../testing/learner';

test('practice moves to a new phone', async () => {
  const old = await openApp();
  await practise(3);
  await tap('Settings');
  const file = await saveBackup();
  expect(screen.getByText(/It holds 1 session and 3 answers/)).toBeVisible();
  kill();
  const fresh = await openApp();
  await tap('Settings');
  await pickBackup(file);
  await tap('Merge');
  expect(screen.getByText('Backup restored')).toBeVisible();
  expect(fresh.read('practice').progress).toEqual(
    old.read('practice').progress,
  );
  expect(disk.cache.size).toBe(0);
});
