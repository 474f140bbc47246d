import { openPhone, sessionOf } from '../../../testing/barePhone';
import { disk } from '../../../testing/fakeFiles';
import { delayedBy, failing } from '../../../testing/fakeStorage';
import { FROZEN } from '../../../testing/frozenBackup';
import { history } from '../../../testing/history';
import { presetSaved } from '../presets/presetsSlice';
import { firstSelection } from '../presets/form';
import { resetProgress } from '../persistence/reset';
import version3 from '../persistence/fixtures/version-3.json';
import { noProgress } from '../progress/tally';
import { seededRandom } from '../base/random';
import { settingsChanged } from '../settings/settingsSlice';

const isWrite = method => !method.startsWith('get');

/** Several chunks long, with a preset and a setting. */
let file;
beforeEach(async () => {
  if (!file) {
    const phone = await openPhone(history(1500));
    const selection = firstSelection('interval');
    phone.dispatch(presetSaved({ id: 'one', name: 'One', selection }));
    phone.dispatch(settingsChanged({ tempoBpm: 75 }));
    file = await phone.save();
  }
});

/** All that a launch finds: the totals, presets, settings and every session. */
async function foundIn(values) {
  const phone = await openPhone(values);
  expect(phone.getState().storage.repairs).toBeNull();
  return (await phone.save()).split('\n').slice(1).sort().join('\n');
}

describe.each([
  ['a new phone', {}],
  ['a phone in use', version3],
])('on %s', (_name, values) => {
  test('a kill at every write leaves the old history or the merged one', async () => {
    const phone = await openPhone(values);
    const before = await foundIn(phone.storage.values);
    const cuts = [];
    phone.storage.before = method =>
      isWrite(method) && cuts.push({ ...phone.storage.values });
    await phone.restore(file);
    const after = await foundIn(phone.storage.values);
    expect(after).not.toBe(before);

    let story = '';
    for (const cut of cuts) {
      story += { [before]: 'o', [after]: 'M' }[await foundIn(cut)] ?? '?';
    }
    expect(story).toMatch(/^o{4,}M+$/);

    // The last cut before the merge left the most behind.
    const again = await openPhone(cuts[story.lastIndexOf('o')]);
    await again.restore(file);
    expect(await foundIn(again.storage.values)).toBe(after);
    expect(again.storage.keys('restored/')).toHaveLength(
      phone.storage.keys('restored/').length,
    );
  });

  test('running out of space at any write changes nothing', async () => {
    const phone = await openPhone(values);
    const before = { ...phone.storage.values };
    const progress = phone.progress();
    const restoreWithRoomFor = room => {
      phone.storage.before = failing(
        method => method === 'setMany' && room-- <= 0,
      );
      return phone.restore(file).catch(() => null);
    };
    let room = 0;
    while (!(await restoreWithRoomFor(room++))) {
      expect(phone.storage.values).toEqual(before);
      expect(phone.progress()).toBe(progress);
    }
    expect(room).toBeGreaterThan(4);
  });
});

/** An `onProgress` that does something once, when the bar reaches a point. */
function at(point, act) {
  let isDone = false;
  return fraction => {
    if (fraction >= point && !isDone) {
      isDone = true;
      act();
    }
  };
}

test.each([0, 0.3, 0.7])(
  'a reset at %d of a restore stops it, and leaves nothing',
  async point => {
    const phone = await openPhone(version3);
    const reset = at(point, () => phone.dispatch(resetProgress()));
    await expect(phone.restore(file, reset)).rejects.toMatchObject({
      reason: 'changed',
    });
    await phone.settle();
    expect(phone.progress()).toEqual(noProgress());
    expect(
      Object.keys(phone.storage.values).filter(key => key.includes('/')),
    ).toEqual([]);
  },
);

test('a session that becomes unreadable during a restore stops it', async () => {
  const phone = await openPhone();
  const before = { ...phone.storage.values };
  const damage = at(0.65, () => {
    phone.storage.values[phone.storage.keys('restored/')[0]] = '{';
  });
  await expect(phone.restore(file, damage)).rejects.toMatchObject({
    reason: 'changed',
  });
  expect(phone.storage.values).toEqual(before);
});

test('of two merges at once, one wins with all its sessions, wherever they meet', async () => {
  const alone = await openPhone();
  await alone.restore(FROZEN);
  const expected = await foundIn(alone.storage.values);
  const outcomes = new Set();
  for (let headStart = 0; headStart < 150; headStart += 5) {
    const phone = await openPhone();
    phone.storage.before = delayedBy(10);
    const outcomeOf = merge =>
      merge.then(
        () => 'won',
        () => 'lost',
      );
    const first = outcomeOf(phone.merge(FROZEN));
    await jest.advanceTimersByTimeAsync(headStart);
    const both = Promise.all([first, outcomeOf(phone.merge(FROZEN))]);
    await jest.advanceTimersByTimeAsync(1000);
    outcomes.add((await both).join());
    expect(await foundIn(phone.storage.values)).toBe(expected);
  }
  expect([...outcomes]).toEqual(
    expect.arrayContaining(['lost,won', 'won,won']),
  );
});

test('a restore that lacks the room writes nothing, and needs none for what is already here', async () => {
  const phone = await openPhone();
  disk.freeBytes = 1_300_000;
  await expect(phone.restore(file)).rejects.toMatchObject({
    reason: 'noSpace',
  });
  expect(phone.storage.calls.map(([method]) => method)).not.toContain(
    'setMany',
  );

  disk.freeBytes = 2_000_000;
  await phone.restore(file);
  disk.freeBytes = 1_300_000;
  expect(await phone.restore(file)).toMatchObject({ sessions: 0 });
});

test('a reset during a save leaves no file with half a history', async () => {
  const phone = await openPhone(history(1500));
  const reset = at(0, () => phone.dispatch(resetProgress()));
  await expect(phone.save(reset)).rejects.toMatchObject({ reason: 'changed' });
  expect([disk.saved, disk.cache.size]).toEqual([[], 0]);
});

test('a drill during a restore stops it, and keeps its own answers', async () => {
  const played = sessionOf(0, Date.now(), seededRandom(1));
  const [phone, undisturbed] = [await openPhone(), await openPhone()];
  undisturbed.answer(played);
  const drill = at(0.7, () => phone.answer(played));
  await expect(phone.restore(file, drill)).rejects.toMatchObject({
    reason: 'changed',
  });
  await phone.settle();
  expect(await foundIn(phone.storage.values)).toBe(
    await foundIn(undisturbed.storage.values),
  );
});

test('a drill during a save leaves a whole file', async () => {
  const phone = await openPhone(version3);
  const progress = phone.progress();
  const played = sessionOf(0, Date.now(), seededRandom(1));
  const fresh = await openPhone();
  await fresh.restore(await phone.save(at(0, () => phone.answer(played))));
  expect(fresh.progress()).toEqual(progress);
});

test('sessions that storage is refusing still reach a backup', async () => {
  const phone = await openPhone();
  phone.storage.before = failing(isWrite);
  phone.answer(sessionOf(0, Date.now(), seededRandom(1)));
  await phone.settle();
  const fresh = await openPhone();
  expect(await fresh.restore(await phone.save())).toMatchObject({
    sessions: 1,
  });
  await expect(phone.restore(FROZEN)).rejects.toMatchObject({
    reason: 'unmerged',
  });
});

test('a reset deletes restored sessions too', async () => {
  const phone = await openPhone();
  await phone.restore(FROZEN);
  await phone.dispatch(resetProgress());
  await phone.settle();
  expect(
    Object.keys(phone.storage.values).filter(key => key.includes('/')),
  ).toEqual([]);
});
