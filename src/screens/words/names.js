import { weakMapMemoize } from '@reduxjs/toolkit';
import { useAppSelector } from '../../redux/app/hooks';
import { getItem } from '../../redux/catalogue/catalogue';
import { semitonesOf } from '../../redux/music/degrees';
import { octaveOf } from '../../redux/music/notes';
import { readNumeral, tonesOf } from '../../redux/music/numerals';
import { noteName } from './noteNames';

/** @typedef {import('../../redux/music/keys').Key} Key */
/** @typedef {import('../../redux/music/keys').Quality} Quality */
/** @typedef {import('../../redux/music/passage').Event} Event */
/** @typedef {import('../../redux/settings/settingsSlice').Settings} Settings */
/** @typedef {ReturnType<typeof namesIn>} Names */

/** By semitones above home. */
const SYLLABLES = {
  do: 'do ra re me mi fa fi sol le la te ti'.split(' '),
  la: 'la te ti do di re ri mi fa fi sol si'.split(' '),
};

/** @type {Record<Settings['inversions'], Record<string, string>>} */
const FIGURES = {
  figures: { 6: '⁶', 64: '⁶₄', 7: '⁷' },
  letters: { 6: 'b', 64: 'c', 7: '⁷' },
};

/** A note in the catalogue's text, as in `{B♭}`. */
const NOTE_IN_TEXT = /\{([A-G])([♯♭]?)\}/g;

/**
 * What notes, degrees and chords are called under a learner's choices.
 * @param {Settings['noteNames']} noteNames
 * @param {Settings['minorStart']} minorStart
 * @param {Settings['inversions']} inversions
 */
function namesIn(noteNames, minorStart, inversions) {
  const hasSyllables = noteNames !== 'solfege';

  /** @param {{fifths: number}} note */
  const note = ({ fifths }) => noteName(fifths, noteNames);

  /** @param {string} text One numeral, or several between dashes. */
  const numeral = text =>
    text.replace(/64|6|7/g, figure => FIGURES[inversions][figure]);

  /**
   * None where the syllables name notes.
   * @type {(degree: string, quality: Quality) => string | undefined}
   */
  const syllable = (degree, quality) =>
    hasSyllables
      ? SYLLABLES[quality === 'minor' ? minorStart : 'do'][semitonesOf(degree)]
      : undefined;

  /** @type {(root: number, ending: string, bass: number) => string} */
  function chord(root, ending, bass) {
    // Or Do with m7 would read as a dominant seventh.
    const gap = !hasSyllables && /^[a-z]/.test(ending) ? '\u00A0' : '';
    const title = note({ fifths: root }) + gap + ending;
    return bass === root ? title : `${title}/${note({ fifths: bass })}`;
  }

  return {
    note,
    numeral,
    syllable,
    hasSyllables,
    minorStart,

    /** @param {import('../../redux/music/notes').Note} each */
    withOctave: each => `${note(each)}${octaveOf(each)}`,

    /** @param {Key} key */
    key: ({ tonic, quality }) => `${note(tonic)} ${quality}`,

    /**
     * A chord's symbol or a scale's title, as in `C7/E` or `D Dorian`.
     * @param {{itemId: string, root: number, bass: number}} stack Its names are along the line of fifths.
     */
    stack: ({ itemId, root, bass }) =>
      chord(
        root,
        getItem(getItem(itemId).inversionOf ?? itemId).afterRoot ?? '',
        bass,
      ),

    /**
     * An event's degree or numeral.
     * @param {Event} event
     */
    label: event => event.degree ?? numeral(event.numeral ?? ''),

    /**
     * What an event of a key comes to: a note's name, or a chord's symbol.
     * @type {(event: Event, key: Key) => string}
     */
    symbol: ({ notes, numeral: text }, { tonic }) =>
      text
        ? chord(
            tonic.fifths + tonesOf(text)[0],
            readNumeral(text).suffix,
            notes[0].fifths,
          )
        : note(notes[0]),

    /**
     * What a button calls a sound.
     * @param {import('../../redux/catalogue/catalogue').Item} item
     */
    abbrev: ({ abbrev, numerals }) => (numerals ? numeral(abbrev) : abbrev),

    /**
     * The syllable of a sound that is a degree.
     * @type {(item: import('../../redux/catalogue/catalogue').Item, quality?: Quality) => string | undefined}
     */
    solfege: ({ solfege, formula }, quality = 'major') =>
      solfege && syllable(formula, quality),

    /** @param {{title: string, titleByNumber?: string}} titled A lesson, whose title may name degrees. */
    title: ({ title, titleByNumber = title }) =>
      hasSyllables ? title : titleByNumber,

    /** @param {string} text Of the catalogue. */
    text: text =>
      text.replace(NOTE_IN_TEXT, (_, letter, sign) =>
        note({
          fifths:
            'FCGDAEB'.indexOf(letter) -
            1 +
            7 * ('♭ ♯'.indexOf(sign || ' ') - 1),
        }),
      ),
  };
}

/** The same object for the same choices. */
export const namesFor = weakMapMemoize(namesIn);

export const useNames = () =>
  useAppSelector(({ settings: { noteNames, minorStart, inversions } }) =>
    namesFor(noteNames, minorStart, inversions),
  );
