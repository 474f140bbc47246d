import { useMemo } from 'react';
import { useAppSelector } from '../../redux/app/hooks';
import { exampleOf } from '../../redux/exercises/exercises';
import { useNames } from '../words/names';
import { Staff } from './staff/Staff';
import { useLitEvent } from './useSound';

/**
 * A sound on the staff as it plays outside a round, with its notes or chords named.
 * @param {{example: import('../../redux/exercises/shapes').Example}} props
 */
export function ExampleStaff({ example: { itemId, mode, rootMidi, pool } }) {
  const settings = useAppSelector(state => state.settings);
  const names = useNames();
  const { passage } = useMemo(
    () => exampleOf({ itemId, mode, rootMidi, pool }, settings),
    [itemId, mode, rootMidi, pool, settings],
  );
  /** @param {import('../../redux/music/passage').Event} event */
  const labelOf = event =>
    event.numeral ? names.label(event) : event.notes.map(names.note).join(' ');
  return (
    <Staff
      passage={passage}
      marks={
        passage.isUnpitched
          ? []
          : passage.events.map(event => ({ label: labelOf(event) }))
      }
      lit={useLitEvent(itemId)}
    />
  );
}
