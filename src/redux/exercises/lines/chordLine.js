import { getItem } from '../../catalogue/catalogue';

/**
 * Each chord's `next` weights come from 371 Bach chorale analyses in When in
 * Rome (Gotham and others), and from de Clercq and Temperley's 200 rock songs.
 */

const TONIC_IDS = { major: 'num-1', minor: 'num-1m' };
const NO_ENDINGS = ['I64', 'V7', 'V6', 'ii6', 'II', 'III'];

/**
 * A line of chords, by their ids, from the tonic.
 * @param {import('../../catalogue/catalogue').Pool & {length: number}} pool
 * @param {import('../../catalogue/catalogue').Key} key
 * @returns {import('./search').Rules<string>}
 */
export function chordLineRules({ itemIds, length, style = 'pop' }, key) {
  const chords = itemIds.map(getItem);
  const endings = chords.filter(({ abbrev }) => !NO_ENDINGS.includes(abbrev));
  return {
    length,
    optionsAfter(line) {
      if (line.length === 0) {
        return [{ value: TONIC_IDS[key], weight: 1 }];
      }
      const weights =
        getItem(line[line.length - 1]).next?.[`${style}-${key}`] ?? {};
      return (line.length === length - 1 ? endings : chords)
        .filter(({ abbrev }) => abbrev in weights)
        .map(({ id, abbrev }) => ({ value: id, weight: weights[abbrev] }));
    },
  };
}
