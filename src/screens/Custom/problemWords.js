import { capitalised, listed } from '../../components/look/format';
import { getItem } from '../../redux/catalogue/catalogue';
import { MAX_NAME_LENGTH, MAX_PRESETS } from '../../redux/presets/savePreset';
import { MIN_ITEMS } from '../../redux/presets/selection';
import { inList, theNameOf } from '../words/soundNames';
import { lineNameOf } from './describeSelection';

/**
 * @param {import('../../redux/presets/form').Problem} problem
 * @param {import('../../redux/presets/selection').Selection} selection
 */
export function describeProblem(problem, selection) {
  const line = lineNameOf(selection);
  switch (problem.kind) {
    case 'fewSounds':
      return `Pick at least ${MIN_ITEMS} sounds`;
    case 'noDirection':
      return 'Pick at least 1 direction';
    case 'guessable':
      return `These sounds keep making the same ${line}, which needs no listening. Pick more.`;
    case 'mixedMetres':
      return 'These patterns mix four-four and six-eight. Keep to one metre.';
    case 'fewRhythms':
      return 'These patterns make too few rhythms. Pick more.';
    case 'soundAlike': {
      const [long, first, second] = problem.itemIds.map(inList);
      return `“${capitalised(long)}” sounds like “${first}” and then “${second}”. Untick one of the three.`;
    }
    case 'tappedAlike': {
      const [first, second] = problem.itemIds.map(inList);
      return `“${capitalised(first)}” and “${second}” are too close to tell apart. Untick one.`;
    }
    case 'unreachable': {
      const { itemIds } = problem;
      if (itemIds.length === selection.itemIds.length) {
        return `These sounds cannot make a ${line}. Pick more.`;
      }
      const wayOn =
        itemIds.length === 1
          ? 'Untick it, or pick more.'
          : 'Untick them, or pick more.';
      return `No ${line} can reach ${listed(itemIds.map(getItem).map(theNameOf))} from these sounds. ${wayOn}`;
    }
  }
}

export const NO_ROOM = `You have ${MAX_PRESETS} presets, which is the limit. Delete one first.`;

/** @param {import('../../redux/presets/savePreset').Refusal} refusal */
export const describeRefusal = refusal =>
  refusal.kind === 'longName'
    ? `A name can have ${MAX_NAME_LENGTH} characters, and this has ${refusal.length}.`
    : {
        unplayable: 'These sounds cannot be played.',
        noRoom: NO_ROOM,
        noName: 'Give the preset a name.',
        nameTaken: 'You already have a preset with this name.',
      }[refusal.kind];
