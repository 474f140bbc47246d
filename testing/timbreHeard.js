import { SAMPLE_RATE } from '../src/redux/playback/synthesis/loop';
import {
  TIMBRES,
  renderNote,
} from '../src/redux/playback/synthesis/renderNote';
import { speaker } from './speaker';

/** The instrument of the latest sound, told from its samples. Throws unless all its notes share one. */
export function timbreHeard() {
  const { sources } = speaker.sounds.at(-1);
  const { pitches } = speaker.lastHeard();
  const heard = TIMBRES.find(timbre =>
    sources.every(({ samples }, note) =>
      renderNote(timbre, pitches[note], samples.length / SAMPLE_RATE).every(
        (sample, i) => sample === samples[i],
      ),
    ),
  );
  if (!heard) {
    throw new Error('The notes are not of one instrument');
  }
  return heard;
}
