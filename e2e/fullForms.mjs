import { readFileSync } from 'node:fs';

const ITEMS = JSON.parse(
  readFileSync('src/redux/catalogue/items.json', 'utf8'),
);

const formOf = (track, count, mode) => [
  track,
  {
    track,
    itemIds: ITEMS.filter(item => item.track === track && !item.isSungOnly)
      .slice(0, count)
      .map(item => item.id),
    modes: [mode],
    rounds: 20,
  },
];

const storedForms = (...forms) => ({
  presets: JSON.stringify({
    version: 3,
    generation: 0,
    list: [],
    lastUsed: Object.fromEntries(forms),
  }),
});

/** The stored values of Custom forms that hold a screenful of sounds, where a first lesson has few. */
export const FULL_FORMS = storedForms(
  formOf('interval', 12, 'ascending'),
  formOf('chord', 10, 'harmonic'),
  formOf('scale', 10, 'ascending'),
  formOf('progression', 8, 'harmonic'),
);

/** Those of a Rhythm form with the first lesson's patterns, whatever has been passed. */
export const PLAIN_RHYTHMS = storedForms(formOf('rhythm', 3, 'ascending'));
