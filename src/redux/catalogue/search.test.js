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
  ['(', 'Melodic minor (jazz form)'],
])('%j finds %s first', (query, name) => {
  expect(first(query)).toBe(name);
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
