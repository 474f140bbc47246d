import { notesIn } from '../../../redux/music/passage';
import { VoiceLine } from './VoiceLine';

/**
 * The voice, in the range of what is to be sung. It shows no note that is still to be found.
 * @param {{passage: import('../../../redux/music/passage').Passage, isSingle: boolean}} props
 */
export function AimedLine({ passage, isSingle }) {
  const pitches = notesIn(passage).map(note => note.midi);
  const isTarget = pitches.length === 1;
  const caption = isTarget ? 'The note to match' : 'The starting note';
  return (
    <VoiceLine
      middle={(Math.min(...pitches) + Math.max(...pitches)) / 2}
      guide={isSingle ? { midi: pitches[0], caption, isTarget } : undefined}
    />
  );
}
