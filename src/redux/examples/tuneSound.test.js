import { Interval, Note, Range } from 'tonal';
import { chordsOf, pitchesOf } from '../../../testing/passages';
import { getItem, idsOfTrack } from '../catalogue/catalogue';
import { TUNES, tunesOf } from '../catalogue/tunes';
import { tuneSound } from './tuneSound';

test('each simple interval has a rising tune and a falling one', () => {
  for (const id of idsOfTrack('interval').slice(0, 12)) {
    expect(tunesOf(id).map(tune => tune.direction)).toEqual([
      'ascending',
      'descending',
    ]);
  }
});

test.each(TUNES)(
  'tonal confirms the marked pair of $title as $itemId, $direction, from any root',
  tune => {
    const { abbrev } = getItem(tune.itemId);
    const size = Interval.semitones(abbrev === 'TT' ? 'A4' : abbrev);
    for (const rootMidi of Range.numeric([36, 72])) {
      const { passage, lit } = tuneSound(tune, rootMidi);
      const between = chordsOf(passage)
        .slice(tune.pair[0], tune.pair[1] + 1)
        .flat();
      const heard = Interval.distance(...between.map(Note.fromMidi));
      expect(between).toHaveLength(2);
      expect(Interval.semitones(heard)).toBe(
        tune.direction === 'ascending' ? size : -size,
      );
      expect(lit.flat().sort((a, b) => a - b)).toEqual([
        rootMidi,
        rootMidi + size,
      ]);
      expect(pitchesOf(passage).filter(midi => midi < 36 || midi > 84)).toEqual(
        [],
      );
    }
  },
);
