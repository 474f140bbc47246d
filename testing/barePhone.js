import { needRoom, pickFile } from '../src/redux/backup/files';
import { mergeBackup } from '../src/redux/backup/mergeBackup';
import { MAX_FILE_BYTES, inspectBackup } from '../src/redux/backup/readBackup';
import { saveBackup } from '../src/redux/backup/saveBackup';
import { LESSONS } from '../src/redux/catalogue/lessons';
import { timestamp } from '../src/redux/base/dates';
import { lessonPlan } from '../src/redux/drill/pickers/even';
import { roundAnswered, sessionAbandoned } from '../src/redux/base/events';
import { openStorage } from '../src/redux/persistence/openStorage';
import { createStore } from '../src/redux/app/store';
import { disk } from './fakeFiles';
import { createFakeStorage } from './fakeStorage';
import { knowing, playOut } from './playOut';

const unshown = () => {};

/** The app's store and storage, with no screen, sound or shop. */
export async function openPhone(values) {
  const storage = createFakeStorage(values);
  const store = createStore({
    storage,
    billing: { listen() {}, offers: () => new Promise(() => {}) },
    audio: {},
    clock: Date,
    random: Math.random,
  });
  const { dispatch, getState } = store;
  const settle = () => jest.advanceTimersByTimeAsync(0);
  await dispatch(openStorage());
  await settle();

  async function merge(picked, onProgress = unshown) {
    disk.picked = picked;
    const file = await pickFile(MAX_FILE_BYTES);
    return inspectBackup(file, unshown)
      .then(contents =>
        dispatch(mergeBackup({ file, contents }, onProgress, needRoom)),
      )
      .finally(file.close);
  }

  return {
    storage,
    dispatch,
    getState,
    settle,
    progress: () => getState().practice.progress,

    /** Answers some rounds of a session from `sessionOf`, and leaves it running if it is unfinished. */
    answer({ opening, session }, from = 0, to = Infinity) {
      for (
        let round = from;
        round < Math.min(to, opening.roundsPlanned);
        round++
      ) {
        const attempts = session.attempts.filter(each => each.round === round);
        dispatch(roundAnswered({ opening, attempts }));
      }
    },
    quit() {
      dispatch(sessionAbandoned({ at: timestamp(Date.now()) }));
      return settle();
    },

    async save(onProgress = unshown) {
      await dispatch(saveBackup(onProgress));
      return disk.saved.pop().text;
    },
    merge,
    async restore(contents, onProgress) {
      const added = await merge(contents, onProgress);
      await settle();
      return added;
    },
  };
}

/** A short sitting of a lesson, four answers in five of it right. */
export const sessionOf = (lesson, now, random, rounds = 4) =>
  playOut({ ...lessonPlan(LESSONS[lesson]), rounds }, random, {
    answer: knowing(0.8, random),
    now,
    rootMidi: 60,
  });

/** A file with each line changed by `edit`, which gets it parsed and may give several. */
export const edited = (text, edit) =>
  text
    .trim()
    .split('\n')
    .flatMap(line => edit(JSON.parse(line)) ?? JSON.parse(line))
    .map(line => JSON.stringify(line))
    .join('\n');

/** Stored values whose totals are lost, and so are recounted at launch. */
export const withoutPractice = ({ practice: _lost, ...values }) => values;

export const withoutArchives = values =>
  Object.fromEntries(
    Object.entries(values).filter(([key]) => !key.startsWith('archive')),
  );
