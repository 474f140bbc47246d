import { drawOne } from '../../base/random';
import { getItem } from '../../catalogue/catalogue';
import { HALF } from '../../music/passage';
import { name } from '../name/name';
import { drawStack } from '../name/stacks';
import { rootsInVoice } from './intoVoice';
import { VOICE, firstNoteOf, singing } from './singing';

/** From the note that the learner hummed. */
const NEAR = [-2, -1, 0, 1, 2];
/** Of the notes hummed, those that the instruments play well around. */
const HUMMED = { min: 43, max: 79 };

/**
 * @param {import('../../catalogue/catalogue').Item} item
 * @param {import('../shapes').Context} context
 */
function rootsFor({ semitones, isSungOnly }, { hummed, settings }) {
  if (!hummed || !isSungOnly) {
    return rootsInVoice(semitones, settings);
  }
  const midi = Math.min(HUMMED.max, Math.max(HUMMED.min, Math.round(hummed)));
  return NEAR.map(step => midi + step);
}

/** Match a note, sing back two, or sing an interval from one. */
export const singInterval = singing(name, (target, context) => {
  const { pool, itemId, mode } = target;
  const { previous, settings, random } = context;
  const item = getItem(itemId);
  const rootMidi = drawOne(
    rootsFor(item, context).filter(root => root !== previous?.rootMidi),
    random,
  );
  const bpm = settings.tempoBpm;
  const pair = drawStack(itemId, { mode, rootMidi, bpm }, random);
  const events = pair.events.map(event => ({ ...event, ticks: HALF }));
  const passage = item.isSungOnly ? firstNoteOf(pair) : { events, bpm };
  return {
    exercise: pool.exercise,
    mode,
    rootMidi,
    passage,
    ...(!item.isSungOnly && !pool.isEchoed && { prompt: firstNoteOf(pair) }),
    parts: [{ itemId, event: passage.events.length - 1 }],
    choices: pool.itemIds,
    input: VOICE,
  };
});
