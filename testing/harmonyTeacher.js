/**
 * Marks harmony against the rules in docs/music.md. It shares no code with the
 * app: `tonal` says what a numeral means.
 */
import { Chord, Interval, Note, RomanNumeral } from 'tonal';

const { abs, sign } = Math;
const mod12 = semitones => ((semitones % 12) + 12) % 12;

const RANGES = [
  [43, 62],
  [50, 69],
  [55, 74],
  [60, 79],
];
const BASS = 0;
const SOPRANO = 3;
const UPPER_VOICES = [1, 2, 3];
const VOICE_PAIRS = [0, 1, 2].flatMap(low =>
  UPPER_VOICES.filter(high => high > low).map(high => [low, high]),
);

// prettier-ignore
const LOWEST_BY_GAP = {
  1: 52, 2: 51, 3: 48, 4: 46, 5: 46, 6: 47, 7: 34, 8: 43, 9: 41, 10: 41, 11: 41, 13: 40, 14: 39,
};

const gapsOf = pitches => pitches.slice(1).map((high, i) => high - pitches[i]);

const broken = rules => Object.keys(rules).filter(name => rules[name]);

/** Whether two neighbours among notes that sound together are too low to be clear. */
export const isMuddy = pitches =>
  gapsOf(pitches).some((gap, i) => pitches[i] < LOWEST_BY_GAP[gap]);

const meanings = new Map();

/** A numeral's tones as pitch classes from the tonic, and its name in `tonal`. */
export function meaningOf(numeral) {
  if (!meanings.has(numeral)) {
    const [, plain, figure] = /^(.*?)(64|6)?$/.exec(numeral);
    const { interval, major, chordType } = RomanNumeral.get(
      plain.replace('♭', 'b'),
    );
    const type =
      { ø7: 'm7b5', '°': 'dim' }[chordType] ??
      `${major ? '' : 'm'}${chordType}`;
    const { intervals } = Chord.get(`C${type}`);
    const tones = intervals.map(each =>
      mod12(Interval.semitones(interval) + Interval.semitones(each)),
    );
    const [root, third, fifth, seventh] = tones;
    const inversion = { 6: 1, 64: 2 }[figure] ?? 0;
    meanings.set(numeral, {
      ...{ interval, type, inversion, tones, root, third, fifth, seventh },
      bass: tones[inversion],
      notesInC: intervals.map(
        Note.transposeFrom(Note.transpose('C', interval)),
      ),
      hasPerfectFifth: intervals.includes('5P'),
      hasMinorSeventh: intervals.includes('7m'),
      // V, the major chords borrowed to lead like it, and any dominant seventh.
      isDominant: type === '7' || /^(V|II|III|VI)$/.test(plain),
    });
  }
  return meanings.get(numeral);
}

function chordFaults({ pitches, classes, chord }) {
  const count = tone => classes.filter(each => each === tone).length;
  const tradesFifth =
    chord.seventh !== undefined &&
    chord.hasPerfectFifth &&
    count(chord.root) === 2;
  const gaps = gapsOf(pitches);
  return broken({
    'out of range': RANGES.some(
      ([low, high], voice) =>
        !(pitches[voice] >= low && pitches[voice] <= high),
    ),
    'crossed voices': gaps.some(gap => gap <= 0),
    'wide gap': gaps.some((gap, voice) => gap > (voice === BASS ? 19 : 12)),
    muddy: isMuddy(pitches),
    'wrong bass': classes[BASS] !== chord.bass,
    'foreign note': classes.some(each => !chord.tones.includes(each)),
    incomplete: chord.tones.some(
      tone => count(tone) === 0 && !(tone === chord.fifth && tradesFifth),
    ),
    'doubled seventh': count(chord.seventh) > 1,
    'doubled leading note':
      count(11) > 1 || (chord.isDominant && count(chord.third) > 1),
    'doubled diminished fifth':
      !chord.hasPerfectFifth && count(chord.fifth) > 1,
    'single six-four bass': chord.inversion === 2 && count(chord.bass) < 2,
  });
}

function resolvesThird(voice, move, from, to) {
  const upAFourth = mod12(to.chord.root - from.chord.root) === 5;
  const toSix = from.chord.root === 7 && [8, 9].includes(to.chord.root);
  const fallsToFifth = move < 0 && to.classes[voice] === to.chord.fifth;
  return (
    !(upAFourth || toSix) ||
    move === 1 ||
    (upAFourth && voice !== SOPRANO && fallsToFifth) ||
    (to.chord.seventh !== undefined && (move === 0 || move === -1))
  );
}

const intervalsFound = new Map();

/** Whether a voice moves by an augmented second or wider. */
function isAugmented(voice, move, from, to) {
  const names = [from, to].map(
    ({ chord, classes }) => chord.notesInC[chord.tones.indexOf(classes[voice])],
  );
  const [low, high] = move < 0 ? names.reverse() : names;
  if (!intervalsFound.has(low + high)) {
    intervalsFound.set(low + high, Interval.distance(low, high));
  }
  return abs(move) > 1 && intervalsFound.get(low + high).endsWith('A');
}

function moveFaults(from, to) {
  const moves = to.pitches.map((pitch, voice) => pitch - from.pitches[voice]);
  const apart = ({ pitches }, [low, high]) =>
    mod12(pitches[high] - pitches[low]);
  const consecutive = semitones =>
    VOICE_PAIRS.some(
      pair =>
        apart(from, pair) === semitones &&
        apart(to, pair) === semitones &&
        pair.every(voice => moves[voice] !== 0),
    );
  const leapsInto = semitones =>
    apart(to, [BASS, SOPRANO]) === semitones &&
    abs(moves[SOPRANO]) > 2 &&
    sign(moves[SOPRANO]) === sign(moves[BASS]);
  const isStrict = [from, to].some(({ chord }) => chord.seventh === undefined);
  const singing = tone =>
    UPPER_VOICES.filter(voice => from.classes[voice] === tone);
  const easing = [0, -1, -2];
  const seventhCanEase =
    from.chord.hasMinorSeventh &&
    easing.some(move =>
      to.chord.tones.includes(mod12(from.chord.seventh + move)),
    );
  return broken({
    'wide leap': moves.some(
      (move, voice) => abs(move) > (voice === BASS ? 9 : 5),
    ),
    'augmented move': moves.some((move, voice) =>
      isAugmented(voice, move, from, to),
    ),
    'unresolved six-four':
      from.chord.inversion === 2 &&
      [from.chord.root, from.chord.third]
        .flatMap(singing)
        .some(voice => ![-1, -2].includes(moves[voice])),
    octaves: consecutive(0),
    fifths: isStrict && consecutive(7),
    'hidden octaves': isStrict && leapsInto(0),
    'hidden fifths': isStrict && leapsInto(7),
    'unresolved leading note':
      from.chord.isDominant &&
      singing(from.chord.third).some(
        voice => !resolvesThird(voice, moves[voice], from, to),
      ),
    'unresolved seventh':
      seventhCanEase &&
      singing(from.chord.seventh).some(voice => !easing.includes(moves[voice])),
  });
}

/** The rules that some numerals break, when sung as `chords` of four MIDI notes from the bass up. */
export function fourPartFaults(numerals, chords, tonic) {
  if (
    chords.length !== numerals.length ||
    chords.some(pitches => pitches.length !== RANGES.length)
  ) {
    return ['missing notes'];
  }
  const sung = chords.map((pitches, i) => ({
    pitches,
    classes: pitches.map(pitch => mod12(pitch - tonic)),
    chord: meaningOf(numerals[i]),
  }));
  return [
    ...sung.flatMap(chordFaults),
    ...sung.slice(1).flatMap((to, i) => moveFaults(sung[i], to)),
  ];
}

/** The cadence that a line's last two numerals make, if any. */
export function cadenceOf(numerals) {
  const [before, last] = numerals.slice(-2).map(meaningOf);
  const isOn = (chord, ...roots) =>
    chord.inversion === 0 && roots.includes(chord.root);
  return broken({
    perfect: isOn(before, 7) && isOn(last, 0),
    plagal: isOn(before, 5) && isOn(last, 0),
    interrupted: isOn(before, 7) && isOn(last, 8, 9),
    imperfect:
      ![4, 7].includes(before.root) &&
      isOn(last, 7) &&
      last.seventh === undefined,
  })[0];
}

/** The rules that `open` breaks as a spreading of `close`. Both are semitones above the bass. */
export function openChordFaults(close, open) {
  const gaps = gapsOf(open);
  const upper = open.slice(1);
  const isOrRaises = (note, original) =>
    note === original || (original < 12 && note === original + 12);
  const added = open.length - close.length;
  const doublesBass = close.length === 3 && added === 1 && open.includes(12);
  return broken({
    'moved bass': open[0] !== 0,
    'lost note': close.some(
      original => !open.some(note => isOrRaises(note, original)),
    ),
    'added note': added > 0 && !doublesBass,
    'not open': open.at(-1) <= 12,
    'out of order': gaps.some(gap => gap <= 0),
    'wide gap': gaps.some((gap, i) => gap > (i === 0 ? 16 : 12)),
    'minor ninth': upper.some(note => upper.includes(note + 13)),
  });
}

/** Each chord's bass and pitch classes, counted from `origin`. */
export const fingerprintOf = (chords, origin = chords[0][0]) =>
  chords
    .map(pitches => {
      const classes = pitches.map(pitch => mod12(pitch - origin));
      return `${classes[0]}:${[...new Set(classes)].sort((a, b) => a - b)}`;
    })
    .join(' ');
