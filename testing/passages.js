import { perform } from '../src/redux/playback/steps';

/** What the player is given for a passage. */

/** The MIDI numbers of each event. */
export const chordsOf = passage => perform(passage).map(step => step.pitches);

export const pitchesOf = passage => chordsOf(passage).flat();

export const secondsOf = passage => perform(passage).map(step => step.seconds);

export const numeralsIn = ({ events }) => events.map(event => event.numeral);

/** A question's lead, if it has one, and then the question. */
export const passagesOf = ({ lead, passage }) =>
  lead ? [lead.cadence, passage] : [passage];
