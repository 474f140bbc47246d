import { Chord, Interval, Note, RomanNumeral } from 'tonal';

/**
 * Names sounds by ear, as a musician would. `steps` holds the MIDI numbers of each onset, low to high.
 * In a recording, a note of a chord may lie unheard on another's overtone: `overtones` says how far above.
 */

const classOf = pitch => ((pitch % 12) + 12) % 12;
const classesOf = pitches => new Set(pitches.map(classOf));
const same = (a, b) => String(a) === String(b);

/** A numeral's notes above the tonic as tonal reads it, with its bass and those it may leave out. */
export function tonesOf(numeral) {
  const [, plain, figure] = /^(.*?)(64|6)?$/.exec(numeral.replace('♭', 'b'));
  const { interval, major, chordType } = RomanNumeral.get(plain);
  const type =
    { ø7: 'm7b5', '°': 'dim' }[chordType] ?? `${major ? '' : 'm'}${chordType}`;
  const { notes, intervals } = Chord.getChord(
    type || 'M',
    Note.transpose('C', interval),
  );
  const tones = notes.map(Note.chroma);
  const mayDropFifth =
    tones.length === 4 && Interval.semitones(intervals[2]) === 7;
  return {
    tones,
    bass: tones[{ 6: 1, 64: 2 }[figure] ?? 0],
    spare: mayDropFifth ? tones[2] : null,
  };
}

function isChord(pitches, numeral, tonic, overtones) {
  const { tones, bass, spare } = tonesOf(numeral);
  const heard = classesOf(pitches.map(pitch => pitch - tonic));
  const hidden = classesOf(
    [...heard].flatMap(tone => overtones.map(step => tone + step)),
  );
  return (
    classOf(pitches[0] - tonic) === bass &&
    [...heard].every(tone => tones.includes(tone)) &&
    tones.every(tone => heard.has(tone) || hidden.has(tone) || tone === spare)
  );
}

const areChords = (steps, numerals, tonic, overtones) =>
  steps.length === numerals.length &&
  steps.every((pitches, i) => isChord(pitches, numerals[i], tonic, overtones));

/** Longer than any gap among a question's own chords. */
const PAUSE_SECONDS = 0.4;

/**
 * How many onsets set a key, of some `{voices, start, end}`. A key is chords and then
 * a pause, so no length of a melody's notes or rests can be taken for it.
 */
export const keyLengthIn = onsets =>
  1 +
  onsets.findIndex(
    ({ voices, end }, i) =>
      voices > 1 && onsets[i + 1]?.start - end > PAUSE_SECONDS,
  );

/** Notes all together, or one at a time in one direction, as steps above the lowest. */
function shapeOf(steps) {
  const heard = steps.flat();
  const rising = [...heard].sort((a, b) => a - b);
  const isInTurn =
    heard.length === steps.length &&
    (same(heard, rising) || same([...heard].reverse(), rising));
  return steps.length === 1 || isInTurn
    ? rising.map(pitch => pitch - rising[0])
    : [];
}

const sortedClasses = pitches => [...classesOf(pitches)].sort();

/** A sound with no key. A chord may be spread out, and is then known by its bass and its notes. */
export function identify(steps, items, overtones = []) {
  const shape = shapeOf(steps);
  const of = (...tracks) => items.filter(item => tracks.includes(item.track));
  return (
    of('interval', 'chord', 'scale').find(item =>
      same(item.semitones, shape),
    ) ??
    of('chord').find(item =>
      same(sortedClasses(item.semitones), sortedClasses(shape)),
    ) ??
    of('progression').find(({ numerals }) =>
      areChords(
        steps,
        numerals,
        steps[0][0] - tonesOf(numerals[0]).bass,
        overtones,
      ),
    )
  );
}

/** What was played after a key: one cadence, or else a degree or a chord for each step. */
export function identifyInKey(steps, tonic, items, overtones = []) {
  const cadence = items.find(({ forms }) =>
    Object.values(forms ?? {})
      .flat()
      .some(form => areChords(steps, form.split(' '), tonic, overtones)),
  );
  return cadence
    ? [cadence]
    : steps.map(pitches =>
        items.find(item =>
          item.track === 'degree'
            ? pitches.length === 1 &&
              item.semitones[0] === classOf(pitches[0] - tonic)
            : item.track === 'numeral' &&
              isChord(pitches, item.abbrev, tonic, overtones),
        ),
      );
}

/**
 * The patterns, of those offered, whose notes start when these do: every list of them that fills four beats.
 * @param rhythm In ms, with a click on each beat, and the first note on a beat.
 */
export function patternsHeard({ clicks, notes }, items) {
  const beat = items[0].pattern.metre === '6/8' ? 18 : 12;
  const heard = notes.map(ms =>
    Math.round((beat * (ms - notes[0])) / (clicks[1] - clicks[0])),
  );
  const from = tick =>
    tick === 4 * beat
      ? [[]]
      : items.flatMap(item => {
          const onsets = [];
          let end = tick;
          for (const ticks of item.pattern.ticks) {
            onsets.push(...(ticks > 0 ? [end] : []));
            end += Math.abs(ticks);
          }
          const fits =
            end <= 4 * beat &&
            same(
              onsets,
              heard.filter(at => at >= tick && at < end),
            );
          return fits ? from(end).map(rest => [item, ...rest]) : [];
        });
  return from(0);
}
