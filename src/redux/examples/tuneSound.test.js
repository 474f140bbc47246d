import { Interval, Note, Range } from 'tonal';
import { getItem, idsOfTrack } from '../catalogue/catalogue';
import { TUNES, tunesOf } from '../catalogue/tunes';
import { pitchesOf } from '../playback/steps';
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
      const { steps, lit } = tuneSound(tune, rootMidi);
      const between = pitchesOf(steps.slice(tune.pair[0], tune.pair[1] + 1));
      const heard = Interval.distance(...between.map(Note.fromMidi));
      expect(between).toHaveLength(2);
      expect(Interval.semitones(heard)).toBe(
        tune.direction === 'ascending' ? size : -size,
      );
      expect(lit.flat().sort((a, b) => a - b)).toEqual([
        rootMidi,
        rootMidi + size,
      ]);
      expect(pitchesOf(steps).filter(midi => midi < 36 || midi > 84)).toEqual(
        [],
      );
    }
  },
);
