/**
 * The rules of a melody in docs/music.md, written apart from the generator. It reads
 * forwards, and is told no chords. A melody is `{heights, ticks, metre}`, in semitones
 * from the tonic and twelfths of a quarter note.
 */

const { abs, max, min } = Math;
const mod12 = semitones => ((semitones % 12) + 12) % 12;
const total = numbers => numbers.reduce((sum, number) => sum + number, 0);
const [DO, RE, FA, SOL, LE, LA, TE, TI] = [0, 2, 5, 7, 8, 9, 10, 11];

const BARS = { '4/4': 48, '3/4': 36, '6/8': 36 };
const STRONG_BEATS = { '4/4': [0, 24], '3/4': [0], '6/8': [0, 18] };

/** A bar's notes, as E, Q and H for an eighth, a quarter and a half, with their dots. */
const LETTERS = { 6: 'E', 12: 'Q', 18: 'Q.', 24: 'H', 36: 'H.', 48: 'W' };
const TWO_BEATS = '((Q|EE){2}|H|Q\\.E)';
const DOTTED_BEAT = '(QE|EEE|Q\\.)';
const GOOD_BARS = {
  '4/4': { inner: `${TWO_BEATS}{2}`, last: `W|${TWO_BEATS}H` },
  '3/4': { inner: `${TWO_BEATS}(Q|EE)`, last: 'H\\.' },
  '6/8': { inner: `${DOTTED_BEAT}{2}`, last: `H\\.|${DOTTED_BEAT}Q\\.` },
};

const broken = rules => Object.keys(rules).filter(name => !rules[name]);
const startsOf = ticks => ticks.map((_, i) => total(ticks.slice(0, i)));
const isStep = move => abs(move) === 1 || abs(move) === 2;

export const movesOf = heights =>
  heights.slice(1).map((height, i) => height - heights[i]);

/** The ticks of the notes that start in each bar. */
export function barsIn({ ticks, metre }) {
  const starts = startsOf(ticks);
  return Array.from(
    { length: Math.ceil(total(ticks) / BARS[metre]) },
    (_, bar) =>
      ticks.filter((__, i) => Math.floor(starts[i] / BARS[metre]) === bar),
  );
}

function rhythmFaults(melody) {
  const bars = barsIn(melody).map(bar =>
    bar.map(ticks => LETTERS[ticks] ?? '?').join(''),
  );
  const { inner, last } = GOOD_BARS[melody.metre];
  const fits = (bar, pattern) => new RegExp(`^(${pattern})$`).test(bar);
  return broken({
    'bars of known cells': bars.slice(0, -1).every(bar => fits(bar, inner)),
    'a long last note on a strong beat': fits(bars.at(-1), last),
    'two notes in the first bar': barsIn(melody)[0].length >= 2,
    'two bars, or four with the first one copied':
      bars.length === 2 ||
      (bars.length === 4 && bars.slice(1, 3).includes(bars[0])) ||
      (bars.length === 1 && melody.ticks.length === 3),
  });
}

/** What no selection may break. */
export function basicFaults(melody, { range: [low, high], tones }) {
  const { heights } = melody;
  const moves = movesOf(heights);
  const pairs = moves.map(
    (_, i) => `${[heights[i], heights[i + 1]].map(mod12)}`,
  );
  return [
    ...rhythmFaults(melody),
    ...broken({
      'only its degrees': heights.every(each => tones.includes(mod12(each))),
      'in range': min(...heights) >= low && max(...heights) <= high,
      'within an octave': max(...heights) - min(...heights) <= 12,
      'no tritone or seventh': moves.every(
        move => abs(move) !== 6 && abs(move) <= 9,
      ),
      'le and ti apart': !pairs.includes('8,11') && !pairs.includes('11,8'),
      'never three alike': !moves.some(
        (move, i) => move === 0 && moves[i + 1] === 0,
      ),
    }),
  ];
}

function chordsOf({ quality, tones }) {
  return quality === 'major'
    ? { I: [DO, 4, SOL], IV: [FA, LA, DO], V: [SOL, TI, RE, FA] }
    : {
        I: [DO, 3, SOL],
        IV: [FA, LE, DO],
        V: [SOL, tones.includes(TI) ? TI : TE, RE, FA],
      };
}

/** Whether I, IV and V can be laid under it, one from each strong beat. */
function canBeHarmonised({ heights }, strongs, chords) {
  const moves = movesOf(heights);
  const suits = (name, i) =>
    chords[name].includes(mod12(heights[i]))
      ? !(name === 'V' && mod12(heights[i]) === FA && moves[i] >= 3)
      : !strongs.includes(i) && isStep(moves[i - 1]) && isStep(moves[i]);
  let possible;
  strongs.forEach((from, beat) => {
    const places = [...heights.keys()].slice(from, strongs[beat + 1]);
    const next = !possible
      ? ['I']
      : possible.flatMap(name =>
          name === 'I' ? ['I', 'IV', 'V'] : ['I', 'V'],
        );
    possible = [...new Set(next)].filter(name =>
      places.every(i => suits(name, i)),
    );
  });
  const closing = { [RE]: ['V'], [SOL]: ['I', 'V'] }[mod12(heights.at(-1))];
  return (closing ?? ['I']).some(name => possible.includes(name));
}

function shapeFaults({ heights }, { range: [low, high], tones }) {
  const allowed = Array.from(
    { length: high - low + 1 },
    (_, i) => low + i,
  ).filter(height => tones.includes(mod12(height))).length;
  const merged = heights.filter((height, i) => height !== heights[i - 1]);
  const count = heights.length;
  const variety = count >= 10 ? 5 : count >= 7 ? 4 : count >= 4 ? 3 : 2;
  return broken({
    'one high point':
      merged.filter(height => height === max(...heights)).length <=
      (allowed < 5 ? 2 : 1),
    'two leaps at most':
      movesOf(heights).filter(move => abs(move) >= 5).length <= 2,
    'enough pitches': new Set(heights).size >= min(variety, allowed),
  });
}

/** The names of the rules that a melody breaks, of `{quality, range, tones}`. */
export function melodyFaults(melody, material) {
  const { heights, ticks, metre } = melody;
  const isMinor = material.quality === 'minor';
  const scale = isMinor ? [0, 2, 3, 5, 7, 8, 10] : [0, 2, 4, 5, 7, 9, 11];
  const chords = chordsOf(material);
  const tones = heights.map(mod12);
  const moves = movesOf(heights);
  const strongs = startsOf(ticks).flatMap((start, i) =>
    STRONG_BEATS[metre].includes(start % BARS[metre]) ? i : [],
  );
  const each = (applies, holds) =>
    moves.every((move, i) => !applies(move, i) || holds(move, i));
  const from = tone => (_, i) => tones[i] === tone;
  const leap = move => abs(move) >= 5;
  const lastSize = abs(moves.at(-1));
  return [
    ...basicFaults(melody, material),
    ...shapeFaults(melody, material),
    ...broken({
      'starts on the tonic triad': chords.I.includes(tones[0]),
      'ends on it or on re': [...chords.I, RE].includes(tones.at(-1)),
      'follows chords': canBeHarmonised(melody, strongs, chords),
      'skips within a chord': each(
        move => abs(move) >= 3,
        (_, i) =>
          Object.values(chords).some(
            chord => chord.includes(tones[i]) && chord.includes(tones[i + 1]),
          ),
      ),
      'leaps turn back': each(
        (move, i) => leap(move) && i < moves.length - 1,
        (move, i) => move * moves[i + 1] < 0 && abs(moves[i + 1]) <= 4,
      ),
      'leaps take time': each(
        leap,
        (move, i) => ticks[i] >= (abs(move) === 5 ? 6 : 12),
      ),
      'a closing move':
        isStep(lastSize) ||
        (lastSize >= 3 &&
          lastSize <= (tones.at(-1) === DO ? 7 : 4) &&
          chords.I.includes(tones.at(-2))),
      'ti leads': each(
        from(TI),
        (move, i) =>
          move === 1 || (!isMinor && moves[i - 1] === -1 && move === -2),
      ),
      'le resolves':
        !isMinor ||
        each(from(LE), (_, i) => [SOL, FA, TE].includes(tones[i + 1])),
      'chromatic notes resolve': each(
        (_, i) => !scale.includes(tones[i]),
        (move, i) =>
          abs(move) === 1 || (tones[i] === LA && tones[i + 1] === TI),
      ),
      'no repeat into a longer, strong note': each(
        move => move === 0,
        (_, i) => !strongs.includes(i + 1) || ticks[i + 1] <= ticks[i],
      ),
      'no A–B–A–B': !heights.some(
        (height, i) =>
          height === heights[i + 2] && heights[i + 1] === heights[i + 3],
      ),
    }),
  ];
}
