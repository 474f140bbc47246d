/** What the learner does. `open(phone)` launches the app there, and gives a learner at Home. */
import assert from 'node:assert/strict';
import { Buffer } from 'node:buffer';
import { expectEqual } from '../expect.mjs';

const ROUNDS = 20;

async function passLesson(learner) {
  await learner.tap(/^Continue path/);
  learner.sees('Meet the sounds');
  await learner.tap('Start');
  assert.ok(learner.app.isKeptAwake, 'The screen may sleep during a drill');
  for (let round = 1; round <= ROUNDS; round++) {
    if (round === ROUNDS / 2) {
      await learner.leaveAndReturn();
      await learner.tap('Resume');
    }
    // Every other answer cuts the sound short.
    await learner.wait(round % 2 === 0 ? 3000 : 0);
    await learner.tap(learner.hears());
    learner.sees(/^Correct/);
    await learner.tap('Next');
  }
  learner.isOn('Summary');
  learner.sees('Lesson passed');
  await learner.tap('Home');
  assert.ok(!learner.app.isKeptAwake, 'The screen is kept awake at Home');
}

async function browse(learner) {
  await learner.tap('Lesson path');
  await learner.goBack();

  await learner.tap('Learn', 'What the words mean', 'Triad', 'Play Minor');
  expectEqual('The example of a triad', learner.hears(), 'Minor triad');
  await learner.goBack();
  await learner.type('Search', 'ode to joy');
  await learner.tap('Ode to Joy, real tune', 'Play');
  await learner.goBack();
  await learner.type('Search', 'minor sixth');
  await learner.tap('Minor sixth', 'Play descending');
  expectEqual('The example of an interval', learner.hears(), 'Minor sixth');
  await learner.tap('Staff');
  expectEqual('Its staff', learner.readsStaff(), ['Ab4', 'C4']);
  await learner.tap('Go back', 'Go back');

  await learner.tap(/^Singing/, 'Start');
  learner.isOn('BeforeSinging');
  await learner.tap('Go back', 'Go back');

  await learner.tap('Settings', 'Guitar', 'Reset all progress', 'Cancel');
  await learner.goBack();
  learner.isOn('Home');
}

async function buyPremium(learner) {
  await learner.tap('Progress', /^Insights/, 'Privacy');
  await learner.goBack();
  await learner.tap(/^Yearly, \$19\.99/);
  learner.sees('Purchase complete');
  expectEqual(
    'Purchases, and whether each is finished',
    learner.app.phone.purchases.map(row => [row.productId, row.isFinished]),
    [['premium.yearly', true]],
  );
  await learner.tap('Dismiss', /^Insights/);
  learner.isOn('Insights');
  await learner.tap('Go back', 'Go back');

  await learner.tap('Settings', 'Restore purchases');
  learner.sees('Purchases restored');
  await learner.goBack();
}

async function savePreset(learner) {
  await learner.tap('Custom', 'Save preset');
  await learner.type('Preset name', 'Écoute 🎵');
  await learner.tap('Save');
  learner.sees('Écoute 🎵');
  await learner.goBack();
}

/** The words of the screens that show what is stored. */
async function readHistory(learner) {
  const history = {};
  for (const place of ['Lesson path', 'Progress', 'Custom']) {
    await learner.tap(place);
    history[place] = learner.texts().join(' | ');
    await learner.goBack();
  }
  return history;
}

async function findPremiumAndCharts(learner) {
  await learner.tap('Progress');
  learner.seesView('RNSVGPath');
  await learner.tap(/^Insights/);
  learner.isOn('Insights');
  await learner.tap('Go back', 'Go back');
}

async function saveBackup(learner) {
  const { cache, documents } = learner.app.phone;
  // Over a longer file, whose tail Android keeps.
  documents.set(
    'ear-training-backup-2027-01-05.txt',
    Buffer.alloc(100_000, 'old\n'),
  );
  await learner.tap('Settings', 'Save a backup');
  learner.sees('Backup saved');
  expectEqual('Documents saved', documents.size, 1);
  expectEqual('Left in the cache by saving', [...cache.keys()], []);
}

async function restoreBackup(learner) {
  const { cache } = learner.app.phone;
  await learner.tap('Settings', 'Restore from a backup', 'Merge');
  learner.sees('Backup restored');
  expectEqual('Left in the cache by restoring', [...cache.keys()], []);
  await learner.goBack();
}

function expectMicrophoneUntouched({ microphone }) {
  expectEqual('The microphone of a learner who never sang', microphone, {
    permission: 'undetermined',
    timesAsked: 0,
    recordersMade: 0,
  });
}

export async function walk(newPhone, open) {
  const oldPhone = newPhone();
  let learner = await open(oldPhone);
  await passLesson(learner);
  await browse(learner);
  await buyPremium(learner);
  await savePreset(learner);
  const history = await readHistory(learner);

  learner = await open(oldPhone);
  expectEqual('After a relaunch', await readHistory(learner), history);
  await findPremiumAndCharts(learner);
  await saveBackup(learner);

  // The file and the store account move to a new phone, and nothing else does.
  const { clock, documents, purchases } = oldPhone;
  const phone = { ...newPhone(), clock, documents, purchases };
  learner = await open(phone);
  assert.notDeepEqual(await readHistory(learner), history);
  await restoreBackup(learner);
  expectEqual('After restoring', await readHistory(learner), history);

  learner = await open(phone);
  expectEqual(
    'After restoring and a relaunch',
    await readHistory(learner),
    history,
  );
  [oldPhone, phone].forEach(expectMicrophoneUntouched);
}
