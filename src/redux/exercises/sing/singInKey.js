import { degreeEvent } from '../../music/keys';
import { dictation } from '../dictation/dictation';
import { inKey } from '../inKey/inKey';
import { keyOf } from '../keyFrame';
import { tune } from '../tune/tune';
import { intoVoice } from './intoVoice';
import { VOICE, firstNoteOf, singing } from './singing';

/** Each degree once, where a voice finds it from do: up to sol, or down to le. */
const AROUND_DO = [-4, 7];

/** Sing a degree, after its key and do. */
export const singDegree = singing(
  { ...inKey, soundOfChoice: dictation.soundOfChoice },
  (target, context) => {
    const pool = { ...target.pool, range: AROUND_DO };
    const named = inKey.ask({ ...target, pool }, context);
    const [event] = named.passage.events;
    const home = degreeEvent(
      keyOf(named),
      { degree: '1', height: 0 },
      event.ticks,
    );
    const question = intoVoice(
      { ...named, passage: { ...named.passage, events: [home, event] } },
      context,
    );
    return {
      ...question,
      prompt: firstNoteOf(question.passage),
      parts: [{ itemId: target.itemId, event: 1 }],
      input: VOICE,
    };
  },
);

/** @param {import('../shapes').Exercise} model */
const singingBack = model =>
  singing(model, (target, context) =>
    intoVoice({ ...model.ask(target, context), input: VOICE }, context),
  );

export const singBack = singingBack(dictation);
export const singTune = singingBack(tune);

/** Sing a melody from the staff, after its key and first note. */
export const sightSing = singing(dictation, (target, context) => {
  const input = { ...VOICE, isRead: true };
  const question = intoVoice(
    { ...dictation.ask(target, context), input },
    context,
  );
  return { ...question, prompt: firstNoteOf(question.passage) };
});
