import { traitsOf } from '../../catalogue/catalogue';
import { chordLine } from './chordLine';
import { melody } from './melody';
import { takingDown } from './takingDown';

/** Take down a melody or a line of chords. */
export const dictation = takingDown(itemId =>
  traitsOf(itemId).form === 'degree' ? melody : chordLine,
);
