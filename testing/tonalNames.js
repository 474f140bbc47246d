/** Reads the app's symbols and names with `tonal`, which writes a few differently. */
import { Chord, Interval, Scale } from 'tonal';

export const ascii = text => text.replaceAll('♯', '#').replaceAll('♭', 'b');

/** `intervalOf('♭9')` → `'9m'` */
export function intervalOf(degree) {
  const [, accidentals, number] = /^(\D*)(\d+)$/.exec(ascii(degree));
  const natural = Scale.degrees('C4 major')(Number(number));
  return Interval.distance('C4', natural.replace(/\d/, `${accidentals}$&`));
}

export const chordOf = symbol =>
  Chord.get(
    ascii(symbol)
      .replace('(maj7)', 'Maj7')
      .replace('(add9)', 'add9')
      .replace('6/9', '69')
      .replace(/min(?=\d)/, 'm'),
  );

const SCALES = {
  'natural minor': 'minor',
  'bebop dominant': 'bebop',
};

/** A scale's intervals, by its name. */
export function scaleOf(name) {
  const type = name.toLowerCase().replace(/ scale| \(.*/, '');
  return Scale.get(`C ${SCALES[type] ?? type}`).intervals;
}
