import fc from 'fast-check';
import { ITEMS } from './catalogue';
import { searchItems } from './search';
import { TUNES } from './tunes';

const first = query => searchItems(query)[0]?.name;

test.each([
  ['m3', 'Minor third'],
  ['M3', 'Major third'],
  [' M7 ', 'Major seventh'],
  ['m7', 'Minor seventh'],
  ['7', 'Dominant seventh'],
  ['m7b5', 'Half-diminished seventh'],
  ['M7♭5', 'Half-diminished seventh'],
  ['half diminished', 'Half-diminished seventh'],
  ['  PERFECT   fifth', 'Perfect fifth'],
  ['ｐ５', 'Perfect fifth'],
  ['\u200Fdorian\u00A0', 'Dorian'],
  ['fur elise', 'Minor second'],
  ['Fu\u0308r', 'Minor second'],
  ['FRÈRE', 'Major second'],
  ['twinkle twinkle', 'Perfect fifth'],
  ['don’t look', 'Diminished triad'],
  ['dont look back', 'Diminished triad'],
  ['satie', 'Major seventh chord'],
  ['I-V-vi-IV', 'Pop progression'],
  ['iio7', 'Minor two-five-one'],
  ['pentatonic minor', 'Minor pentatonic'],
  ['major chord', 'Major triad'],
  ['Minor Chords', 'Minor triad'],
  ['minor 3rd', 'Minor third'],
  ['min 3', 'Minor third'],
  ['perfect 5th', 'Perfect fifth'],
  ['perfect 5t', 'Perfect fifth'],
  ['dominant 7th', 'Dominant seventh'],
  ['dom7', 'Dominant seventh'],
  ['major 7th chord', 'Major seventh chord'],
  ['diminished 7th', 'Diminished seventh'],
  ['minor scale', 'Natural minor'],
  ['dorian mode', 'Dorian'],
  ['dorian scale', 'Dorian'],
  ['aeolian', 'Natural minor'],
  ['Ionian', 'Major scale'],
  ['augmented fourth', 'Tritone'],
  ['aug 4th', 'Tritone'],
  ['flat five', 'Tritone'],
  ['#4', 'Tritone'],
  ['half step', 'Minor second'],
  ['half-step', 'Minor second'],
  ['2-5-1', 'Major two-five-one'],
  ['2 5 1', 'Major two-five-one'],
  ['ii - V - I', 'Major two-five-one'],
  ['minor 2-5-1', 'Minor two-five-one'],
  ['one five six four', 'Pop progression'],
  ['ø7', 'Half-diminished seventh'],
  ['Ø', 'Half-diminished seventh'],
  ['m7(b5)', 'Half-diminished seventh'],
  ['º7', 'Diminished seventh'],
  ['△7', 'Major seventh chord'],
  ['-7', 'Minor seventh chord'],
  ['+', 'Augmented triad'],
  ['somewhere over the rainbow', 'Octave'],
  ['beethovens 5th', 'Major third'],
  ['(', 'Melodic minor (jazz form)'],
  ['compound major third', 'Major tenth'],
  ['15ma', 'Double octave'],
  ['7#9', 'Seventh, sharp nine'],
  ['E7(#9)', 'Seventh, sharp nine'],
  ['hendrix chord', 'Seventh, sharp nine'],
  ['m(maj7)', 'Minor-major seventh'],
  ['6/9', 'Six-nine chord'],
  ['cmaj7', 'Major seventh chord'],
  ['F#m7b5', 'Half-diminished seventh'],
  ['Bbm', 'Minor triad'],
  ['c/e', 'Major triad, first inversion'],
  ['6/4', 'Major triad, second inversion'],
  ['V65', 'Dominant seventh, first inversion'],
  ['minor 2nd inversion', 'Minor triad, second inversion'],
  ['octatonic', 'Whole-half diminished'],
  ['super locrian', 'Altered scale'],
  ['spanish', 'Phrygian dominant'],
  ['byzantine', 'Double harmonic major'],
  ['1 4 5', 'Major one-four-five'],
  ['i-VI-III-VII', 'Minor pop progression'],
  ['vi IV I V', 'Minor pop progression'],
  ['authentic', 'Perfect cadence'],
  ['half cadence', 'Imperfect cadence'],
  ['deceptive', 'Interrupted cadence'],
  ['amen', 'Plagal cadence'],
  ['do', 'Degree 1'],
  ['Sol', 'Degree 5'],
  ['tonic', 'Degree 1'],
  ['leading note', 'Degree 7'],
  ['degree #4', 'Degree ♯4'],
  ['V/V', 'Major two'],
  ['VI', 'Flat six'],
  ['vi', 'Minor six'],
  ['Ic', 'One, second inversion'],
  ['I6', 'One, first inversion'],
  ['i6', 'Minor one, first inversion'],
  ['ic', 'Minor one, second inversion'],
  ['i6/4', 'Minor one, second inversion'],
  ['ii6', 'Minor two, first inversion'],
  ['iiº6', 'Diminished two, first inversion'],
  ['iio6', 'Diminished two, first inversion'],
])('%j finds %s first', (query, name) => {
  expect(first(query)).toBe(name);
});

test('"m7" finds the interval, and then the chord', () => {
  expect(
    searchItems('m7')
      .slice(0, 2)
      .map(item => item.id),
  ).toEqual(['int-min7', 'chord-min7']);
});

test.each([
  ['M3', 'M3 m3'],
  ['m7', 'm7 min7 M7 maj7 m7♭5 maj7♯11 maj7♯5'],
  ['sus4', 'sus4 7sus4 9sus4'],
  ['♭VII', '♭VII'],
])('the symbol %s finds only symbols', (query, abbrevs) => {
  expect(searchItems(query).map(item => item.abbrev)).toEqual(
    abbrevs.split(' '),
  );
});

test('every sound has another name', () => {
  expect(ITEMS.filter(item => item.aliases.length === 0)).toEqual([]);
});

test('every other name finds its sound, after at most those that share the name', () => {
  for (const item of ITEMS) {
    for (const alias of item.aliases) {
      const found = searchItems(alias);
      const strangers = found
        .slice(0, found.indexOf(item))
        .filter(
          ({ name, abbrev, aliases }) =>
            ![name, abbrev, ...aliases].some(
              each => each.toLowerCase() === alias.toLowerCase(),
            ),
        );
      expect([alias, found.includes(item), strangers]).toEqual([
        alias,
        true,
        [],
      ]);
    }
  }
});

test.each(['🎷', 'שלום', '<b>m3</b>', '.*', '[', '\\', 'x'.repeat(100_000)])(
  'odd text %# finds nothing',
  query => {
    expect(searchItems(query)).toEqual([]);
  },
);

test('each sound comes first for its own name and abbreviation, and is found by its songs', () => {
  for (const item of ITEMS) {
    expect(first(item.name)).toBe(item.name);
    // A degree follows the interval or chord that is written as it is.
    const ahead = ITEMS.filter(
      other =>
        item.track === 'degree' &&
        ITEMS.indexOf(other) < ITEMS.indexOf(item) &&
        [other.abbrev, ...other.aliases].includes(item.abbrev),
    );
    // Some patterns share their syllables.
    const found = searchItems(item.abbrev).filter(
      other => other === item || !(other.pattern && item.pattern),
    );
    expect(found.slice(0, ahead.length + 1)).toEqual([...ahead, item]);
    item.hooks.forEach(({ title }) =>
      expect(searchItems(title)).toContain(item),
    );
  }
});

test('stray spaces and the form of accents change nothing', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 3 }), query => {
      expect(searchItems(`  ${query.normalize('NFD')} `)).toEqual(
        searchItems(query),
      );
    }),
  );
  expect(searchItems('   ')).toEqual(ITEMS);
});

test.each(TUNES)(
  '$title and its composer find its interval',
  ({ itemId, title, by }) => {
    for (const query of [title, by]) {
      expect(searchItems(query).map(item => item.id)).toContain(itemId);
    }
  },
);

test.each([
  ['G major', 'Major triad'],
  ['G major scale', 'Major scale'],
  ['G major chord', 'Major triad'],
  ['A minor pentatonic', 'Minor pentatonic'],
  ['F# minor', 'Minor triad'],
  ['f♯ minor scale', 'Natural minor'],
  ['B flat major 7', 'Major seventh'],
  ['E-flat Dorian', 'Dorian'],
  ['Bb dom7', 'Dominant seventh'],
  ['a perfect fifth', 'Perfect fifth'],
  ['Minuet in G', 'Perfect fifth'],
  ['thirds', 'Minor third'],
  ['major 3rds', 'Major third'],
  ['triads', 'Major triad'],
  ['octaves', 'Octave'],
  ['cadences', 'Three-chord cadence'],
  ['cadential 6/4', 'One, second inversion'],
  ['V64', 'One, second inversion'],
  ['Fis minor', 'Minor triad'],
  ['Es-Dur', 'Major triad'],
  ['H7', 'Dominant seventh'],
  ['Asmaj7', 'Major seventh chord'],
  ['Si♭ major scale', 'Major scale'],
  ['Sol7', 'Dominant seventh'],
  ['Re m7', 'Minor seventh'],
  ['do re mi', 'Major scale'],
  ['la', 'Degree 6'],
  ['si', 'Degree 7'],
  ['ri', 'Degree ♯4'],
  ['I⁶₄', 'One, second inversion'],
  ['Ic', 'One, second inversion'],
  ['ii°b', 'Diminished two, first inversion'],
  ['PAC', 'Perfect cadence'],
  ['hc', 'Imperfect cadence'],
])('%s first finds %s', (query, name) => {
  expect(first(query)).toBe(name);
});
