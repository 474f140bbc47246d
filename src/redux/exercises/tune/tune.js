import { melody, partsOf } from '../dictation/melody';
import { SLOTS, takingDown } from '../dictation/takingDown';
import { frameInKey } from '../keyFrame';
import { drawPhrase } from './drawPhrase';
import { phraseIn, songPassage } from './songPassage';

/** A guess may lie this far outside the phrase, so that every degree is within reach. */
const REACH = 6;

const asMelody = takingDown(() => melody);

/**
 * A phrase of a real tune, in a key drawn as usual.
 * @param {import('../shapes').Target} target
 * @param {import('../shapes').Context} context
 */
function askPhrase(target, context) {
  const { song, phrase } = drawPhrase(target, context);
  const pool = { ...target.pool, keys: [song.key] };
  const frame = frameInKey({ ...target, pool }, context);
  const whole = songPassage(song, frame.lead.key, context.settings.tempoBpm);
  const passage = phraseIn(whole, song, phrase);
  const heights = song.phrases[phrase].notes.filter(each => each !== null);
  return {
    ...frame,
    passage,
    parts: partsOf(passage, pool.itemIds),
    range: [Math.min(...heights) - REACH, Math.max(...heights) + REACH],
    source: { songId: song.id, phrase, whole },
  };
}

/**
 * Take down a phrase of a real tune.
 * @type {import('../shapes').Exercise<string[]>}
 */
export const tune = {
  ...asMelody,
  traits: { ...asMelody.traits, isFromBook: true },
  ask: (target, context) => ({ ...askPhrase(target, context), input: SLOTS }),
  explain: (question, answerIds) => ({
    ...asMelody.explain(question, answerIds),
    view: 'tune',
    songId: question.source?.songId,
    extra: question.source?.whole,
  }),
  faultIn: undefined,
};
