import { Interval, Note, Range } from 'tonal';
import { ascii, intervalOf } from '../../../testing/tonalNames';
import {
  degreesOf,
  getItem,
  idsOfTrack,
} from '../../redux/catalogue/catalogue';
import { exampleOf } from '../../redux/exercises/exercises';
import { notesIn } from '../../redux/music/passage';
import { namesFor } from './names';

const LETTERS =
  'Cbb Cb C C# C## Dbb Db D D# D## Ebb Eb E E# E## Fbb Fb F F# F## Gbb Gb G G# G## Abb Ab A A# A## Bbb Bb B B# B##';
const NAMINGS = {
  letters: LETTERS,
  german:
    'Ceses Ces C Cis Cisis Deses Des D Dis Disis Eses Es E Eis Eisis Feses Fes F Fis Fisis Geses Ges G Gis Gisis Ases As A Ais Aisis Heses B H His Hisis',
  solfege:
    'Dobb Dob Do Do# Do## Rebb Reb Re Re# Re## Mibb Mib Mi Mi# Mi## Fabb Fab Fa Fa# Fa## Solbb Solb Sol Sol# Sol## Labb Lab La La# La## Sibb Sib Si Si# Si##',
};

test.each(Object.keys(NAMINGS))(
  'tonal confirms every note from every root, named in %s',
  naming => {
    const names = namesFor(naming, 'do', 'figures');
    const inLetters = note =>
      LETTERS.split(' ')[
        NAMINGS[naming].split(' ').indexOf(ascii(names.note(note)))
      ];
    for (const itemId of ['interval', 'chord', 'scale'].flatMap(idsOfTrack)) {
      const intervals = degreesOf(itemId).map(intervalOf);
      for (const rootMidi of Range.numeric([48, 59])) {
        const notes = notesIn(
          exampleOf({ itemId, mode: 'ascending', rootMidi }, { tempoBpm: 100 })
            .passage,
        );
        const shown = notes.map(inLetters);
        const root = Note.transpose(
          shown[0],
          Interval.invert(Interval.simplify(intervals[0])),
        );
        expect(shown.slice(0, intervals.length)).toEqual(
          intervals.map(Note.transposeFrom(root)),
        );
        expect(shown.map(Note.chroma)).toEqual(
          notes.map(({ midi }) => midi % 12),
        );
      }
    }
  },
);

test.each([
  ['do', 'major', 'do ra re me mi fa fi sol le la te ti'],
  ['do', 'minor', 'do ra re me mi fa fi sol le la te ti'],
  ['la', 'major', 'do ra re me mi fa fi sol le la te ti'],
  ['la', 'minor', 'la te ti do di re ri mi fa fi sol si'],
])(
  'with minor on %s, the degrees of %s are %s',
  (minorStart, quality, syllables) => {
    const names = namesFor('letters', minorStart, 'figures');
    expect(
      idsOfTrack('degree')
        .map(id => names.solfege(getItem(id), quality))
        .join(' '),
    ).toBe(syllables);
  },
);

test.each([
  ['figures', 'I⁶ I⁶₄ ii°⁶ V⁷ ♭VII iiø⁷–V⁷–i⁷'],
  ['letters', 'Ib Ic ii°b V⁷ ♭VII iiø⁷–V⁷–i⁷'],
])('inversions in %s read %s', (inversions, shown) => {
  expect(
    namesFor('letters', 'do', inversions).numeral(
      'I6 I64 ii°6 V7 ♭VII iiø7–V7–i7',
    ),
  ).toBe(shown);
});
