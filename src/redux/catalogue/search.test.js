import fc from 'fast-check';
import { ITEMS } from './catalogue';
import { searchItems } from './search';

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
    expect([first(item.name), first(item.abbrev)]).toEqual([
      item.name,
      item.name,
    ]);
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
