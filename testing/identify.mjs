/** Pitches in the order heard, as distances from the first. */
const shapeOf = steps =>
  JSON.stringify(steps.map(step => step.map(pitch => pitch - steps[0][0])));

/** Every way in which an item can sound. */
function shapesOf({ semitones, voicings }) {
  const rising = semitones.map(step => [step]);
  return (
    voicings ? [voicings] : [rising, [...rising].reverse(), [semitones]]
  ).map(shapeOf);
}

/**
 * Names a sound by ear, as a musician would: by its shape in any key.
 * `steps` holds the MIDI numbers of each onset, low to high.
 */
export const identify = (steps, items) =>
  items.find(item => shapesOf(item).includes(shapeOf(steps)));
