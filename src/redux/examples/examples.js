import { awaitsAnswer, isRunning } from '../drill/drillSlice';
import { exampleOf, soundOfChoice } from '../exercises/exercises';
import { songPassage } from '../exercises/tune/songPassage';
import { keyOn } from '../music/keys';
import { playSound, releaseSound, stopSound } from '../sound/soundThunks';
import { SHORT_REST } from '../music/passage';
import { drawTimbre, takeUpTimbre } from '../sound/timbre';
import { ROOT_RANGES } from '../settings/settingsSlice';
import { tuneSound } from './tuneSound';

/** Sounds that are no question. Each is tagged with its id, and nothing is recorded. */

/** @typedef {import('../exercises/shapes').Example} Example */
/** @typedef {import('../app/store').Thunk} Thunk */

/** F major and E minor keep most tunes on the treble staff, under one sign. */
const SONG_TONICS = { major: 65, minor: 64 };

/**
 * Plays sounds one after another, then hands the speaker back to other apps.
 * @param {import('../sound/soundSlice').Sound[]} sounds
 * @returns {Thunk}
 */
const playInTurn =
  ([first, ...rest]) =>
  dispatch =>
    dispatch(
      first
        ? playSound(first, () => dispatch(playInTurn(rest)))
        : stopExample(),
    );

/**
 * @param {Example} example
 * @param {{isKeyFresh?: boolean}} [options]
 * @returns {Thunk}
 */
export const playExample =
  (example, { isKeyFresh } = {}) =>
  (dispatch, getState) => {
    const { lead, passage } = exampleOf(example, getState().settings);
    const key = isKeyFresh ? lead?.reminder : lead?.cadence;
    dispatch(playInTurn([{ tag: example.itemId, lead: key, passage }]));
  };

/**
 * @param {import('../catalogue/tunes').Tune} tune
 * @param {number} rootMidi Of its interval.
 * @returns {Thunk}
 */
export const playTune = (tune, rootMidi) =>
  playInTurn([tuneSound(tune, rootMidi)]);

/**
 * A real tune as its page shows and plays it.
 * @param {import('../catalogue/songbook').Song} song
 * @param {number} tempoBpm
 */
export const songExample = (song, tempoBpm) =>
  songPassage(song, keyOn(SONG_TONICS[song.key], song.key), tempoBpm);

/**
 * @param {import('../catalogue/songbook').Song} song
 * @returns {Thunk}
 */
export const playSong = song => (dispatch, getState) => {
  const passage = songExample(song, getState().settings.tempoBpm);
  dispatch(playInTurn([{ tag: song.id, passage }]));
};

/**
 * Plays a sound, after its key if it has one, and then the one that it was taken for.
 * @param {Example} example
 * @param {string} guessId
 * @returns {Thunk}
 */
export const playComparison = (example, guessId) => (dispatch, getState) => {
  const question = exampleOf(example, getState().settings);
  const { lead, passage } = question;
  const guess = soundOfChoice(question, guessId);
  dispatch(
    playInTurn([
      { tag: example.itemId, lead: lead?.cadence, passage },
      { tag: guessId, lead: SHORT_REST, passage: guess },
    ]),
  );
};

/**
 * Shows how drills will sound: a rising fifth from the middle of the range.
 * @returns {Thunk}
 */
export const playSample = () => (dispatch, getState) => {
  const { min, max } = ROOT_RANGES[getState().settings.range];
  const rootMidi = Math.round((min + max) / 2);
  dispatch(playExample({ itemId: 'int-p5', mode: 'ascending', rootMidi }));
};

/**
 * The sample, which under Mixed is on another instrument each time.
 * @returns {Thunk}
 */
export const playTimbreSample = () => dispatch => {
  dispatch(takeUpTimbre(dispatch(drawTimbre())));
  dispatch(playSample());
};

/**
 * A drill keeps the speaker, and leaving for one must not cut the prompt that the same tap started.
 * @returns {Thunk}
 */
export const stopExample = () => (dispatch, getState) => {
  const { drill } = getState();
  if (!isRunning(drill)) {
    dispatch(releaseSound());
  } else if (!awaitsAnswer(drill)) {
    dispatch(stopSound());
  }
};
