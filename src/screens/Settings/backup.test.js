import { screen } from '@testing-library/react-native';
import { Buffer } from 'buffer';
import { Platform } from 'react-native';
import {
  pickBackup,
  restoreBackup,
  saveBackup,
} from '../../../testing/backups';
import { edited } from '../../../testing/barePhone';
import { disk } from '../../../testing/fakeFiles';
import {
  createFakeStorage,
  delayedBy,
  failing,
} from '../../../testing/fakeStorage';
import { FROZEN } from '../../../testing/frozenBackup';
import { history } from '../../../testing/history';
import {
  button,
  kill,
  killAndReopen,
  openApp,
  openWithPremium,
  practise,
  recreateScreens,
  tap,
  type,
  wait,
} from '../../../testing/learner';
import version3 from '../../redux/persistence/fixtures/version-3.json';

async function openSettings(values) {
  const storage = await openApp(createFakeStorage(values));
  await tap('Settings');
  return storage;
}

const expectShown = text => expect(screen.getByText(text)).toBeVisible();
const percent = () => screen.getByRole('progressbar').props['aria-valuenow'];

test('practice and settings move to a new phone, and Premium does not', async () => {
  await openWithPremium();
  await practise(3);
  await tap('Settings');
  await tap('Increase daily goal');
  const file = await saveBackup();
  expectShown(/^It holds 1 session and 3 answers\./);
  expect(disk.saved[0].name).toBe('ear-training-backup-2027-01-05.txt');
  expect(file).not.toMatch(/lifetime|entitlement/);

  kill();
  const storage = await openSettings();
  const entitlement = { plan: 'lifetime', active: true };
  await pickBackup(
    edited(
      file,
      line =>
        line.settings && {
          ...line,
          entitlement,
          settings: { ...line.settings, entitlement },
        },
    ),
  );
  expectShown('Saved on 5 January 2027, with 1 session and 3 answers.');
  expectShown(/Its settings come too/);
  await tap('Merge');
  expectShown('Added 1 session and your settings.');
  expectShown('Free plan');
  expect(disk.cache.size).toBe(0);
  await tap('Go back');
  expect(screen.getByLabelText('Today: 3 of 25')).toBeVisible();

  await killAndReopen(storage);
  expect(screen.getByLabelText('Today: 3 of 25')).toBeVisible();
  expect(button('Chords, Premium')).toBeVisible();
});

test('Reset offers a backup first, which then restores, and only once', async () => {
  const storage = await openSettings(version3);
  const { progress } = storage.read('practice');
  await tap('Reset all progress');
  const file = await saveBackup('Save a backup first');
  expectShown('Backup saved');
  type('Type RESET to confirm', 'reset');
  await tap('Reset');
  expectShown('Progress reset');

  await restoreBackup(file);
  expectShown('Added 13 sessions and 3 presets.');
  expect(screen.queryByText('Progress reset')).toBeNull();
  await pickBackup(file);
  expectShown(/Your settings stay as they are/);
  await tap('Merge');
  expectShown('Every session in it was already here.');

  const reopened = await killAndReopen(storage);
  expect(screen.queryByText(/damaged/)).toBeNull();
  expect(reopened.read('practice')).toMatchObject({
    generation: JSON.parse(version3.practice).generation + 1,
    progress,
  });
  expect(reopened.read('presets').list).toHaveLength(3);
});

test('a file that cannot be restored gets its cause at once, and nothing changes', async () => {
  const storage = await openSettings(version3);
  const before = { ...storage.values };
  const huge = Buffer.alloc(100_000_001);
  for (const [contents, cause, phone] of [
    ['', /is empty/],
    ['\uFEFF\r\n', /is empty/],
    [FROZEN.slice(0, -20), /cut short/],
    [FROZEN.repeat(100), /holds two backups/],
    ['{"name":"shopping"}', /not an Ear Training backup/],
    [Buffer.from([0x50, 0x4b, 3, 4, 0xff, 0xd8]), /not an Ear Training backup/],
    [FROZEN.replace('"version":1', '"version":2'), /newer version/],
    [FROZEN.replace('"words"', '"wards"'), /damaged/],
    [huge, /over 100 MB/],
    [huge, /over 100 MB/, { listsSizes: false }],
    [FROZEN, /could not be opened/, { copyError: 'Offline' }],
  ]) {
    Object.assign(disk, { bytesRead: 0 }, phone);
    await pickBackup(contents);
    expectShown('Nothing was restored');
    expectShown(cause);
    expect(disk.bytesRead).toBeLessThan(100_000);
  }
  expect(storage.values).toEqual(before);
  expect(disk.cache.size).toBe(0);
});

test('backing out of a picker or the question says nothing and leaves nothing', async () => {
  const storage = await openSettings();
  const before = { ...storage.values };
  disk.cancelsSaving = true;
  await tap('Save a backup');
  expect(screen.queryByRole('alert')).toBeNull();
  await pickBackup(null);
  expect(screen.queryByRole('alert')).toBeNull();
  await pickBackup(FROZEN);
  await tap('Cancel');
  expect(screen.queryByText('Restore this backup?')).toBeNull();
  expect([storage.values, disk.cache.size]).toEqual([before, 0]);
});

test('a full disk, a refused place and full storage are each named', async () => {
  const storage = await openSettings(version3);
  disk.saveError = 'No output stream found for destination file';
  await tap('Save a backup');
  expectShown(/could not be written\. Free some space or choose another place/);
  Object.assign(disk, { saveError: null, freeBytes: 1_000_100 });
  await tap('Save a backup');
  expectShown(/out of space/);
  expect([disk.hasCrashed, disk.saved, disk.cache.size]).toEqual([
    false,
    [],
    0,
  ]);

  disk.freeBytes = 1e9;
  storage.before = failing(method => method === 'setMany');
  await restoreBackup(FROZEN);
  expectShown('Nothing was restored');
  expectShown(/^Storage could not be written/);
});

test('a backup saved over a longer one restores', async () => {
  await openSettings(version3);
  disk.savedOver = await saveBackup();
  kill();
  await openApp();
  await practise(3);
  await tap('Settings');
  const file = await saveBackup();

  kill();
  await openSettings();
  await restoreBackup(file);
  expect(screen.getByText('Added 1 session.')).toBeVisible();
});

test('a save that Android cannot confirm is called neither saved nor failed', async () => {
  await openSettings(version3);
  disk.hidesMetadata = true;
  await tap('Save a backup');
  const title = Platform.select({
    android: 'The save could not be confirmed',
    ios: 'Backup saved',
  });
  expect(screen.getByText(title)).toBeVisible();
});

test.each([0, 5000])(
  'picking a backup with %i bytes free says so, and leaves no copy',
  async freeBytes => {
    await openSettings();
    disk.freeBytes = freeBytes;
    await pickBackup(FROZEN);
    expect([disk.hasCrashed, disk.cache.size]).toEqual([false, 0]);
    expectShown(/out of space/);
  },
);

test('a new pick drops a question that iOS failed to show, so that the next one opens afresh', async () => {
  await openSettings();
  await pickBackup(FROZEN);
  await pickBackup(null);
  expect(screen.queryByText('Restore this backup?')).toBeNull();
  expect(disk.cache.size).toBe(0);
});

test('one round on a new phone does not keep the settings out', async () => {
  await openApp();
  await practise(1);
  await tap('Settings');
  await pickBackup(FROZEN);
  expectShown(/Its settings come too/);
  await tap('Merge');
  expect(
    screen.getByText('Added 13 sessions, 3 presets and your settings.'),
  ).toBeVisible();
});

test('a long history moves under a bar, and a merge can be cancelled or left', async () => {
  const storage = await openSettings(history(1500));
  storage.before = delayedBy(100);
  await tap('Save a backup');
  await wait(200);
  expect(percent()).toBeGreaterThan(0);
  expect(button('Reset all progress')).toBeDisabled();
  await wait(1000);
  expectShown(/sessions and 1,5\d\d answers/);

  kill();
  const fresh = await openSettings();
  const before = { ...fresh.values };
  fresh.before = delayedBy(100);
  for (const stop of [() => tap('Cancel'), recreateScreens]) {
    await restoreBackup(disk.saved[0].text);
    await wait(350);
    expect(percent()).toBeGreaterThan(20);
    expect(fresh.keys('restored/')).not.toEqual([]);
    await stop();
    await wait(2000);
    expect([fresh.values, disk.cache.size]).toEqual([before, 0]);
  }
});

test('names from a file stay text, and presets past 20 are named', async () => {
  const names = [
    ...Array.from({ length: 19 }, (_, n) => `Set ${n}`),
    '<b>Bold</b> ${x} %s',
    '<img src=x>',
    'Last',
  ];
  await openWithPremium();
  await tap('Settings');
  await restoreBackup(
    edited(
      FROZEN,
      line =>
        line.presets && {
          ...line,
          presets: names.map(name => ({ ...line.presets[0], id: name, name })),
        },
    ),
  );
  expectShown(/left out: “<img src=x>” and “Last”\.$/);
  await tap('Go back');
  await tap('Custom');
  expect(screen.getByText(names[19])).toBeVisible();
});

test('sounds, lessons and settings of a later release are kept and not shown', async () => {
  await openWithPremium();
  await tap('Settings');
  await restoreBackup(
    FROZEN.replace(/int-min2|lesson-02|"timbre":"mixed/g, '$&-later'),
  );
  expectShown('Added 13 sessions and 3 presets.');
  expect(await saveBackup()).toMatch(/"lesson-02-later".*"int-min2-later"/);
  await tap('Go back');
  await tap('Progress');
  await tap('Insights');
  expect(screen.queryByText(/later/)).toBeNull();
});
