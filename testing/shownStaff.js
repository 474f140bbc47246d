import { screen } from '@testing-library/react-native';
import { Note } from 'tonal';
import { readPaths } from './readPaths.mjs';

/** The staff on the screen, as a learner sees it. */

const COLOURS = { lit: '#4F3CC9', wrong: '#C2332B', lacked: '#B4570B' };

export const queryStaff = () => screen.queryByRole('img', { name: /^Staff/ });

const linesShown = () =>
  queryStaff()
    .findAll(node => node.type === 'RNSVGSvgView')
    .map(line =>
      line
        .findAll(node => node.type.displayName === 'Path')
        .map(path => path.props),
    );

/** The MIDI numbers of each event, read from the paths. A rest has none. */
export const shownPitches = () =>
  readPaths(linesShown()).events.map(({ notes }) => notes.map(Note.midi));

/**
 * The MIDI numbers of the notes in one colour, with their places among the events.
 * @param {keyof typeof COLOURS} look
 */
export const notesThatLook = look =>
  readPaths(linesShown()).events.flatMap(({ notes, fills }, event) =>
    notes
      .filter((_, place) => fills[place] === COLOURS[look])
      .map(name => ({ event, midi: Note.midi(name) })),
  );
