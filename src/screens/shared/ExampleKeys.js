import { exampleOf } from '../../redux/exercises/exercises';
import { notesIn } from '../../redux/music/passage';
import { useAppSelector } from '../../redux/app/hooks';
import { NamedKeys } from './NamedKeys';
import { useSoundingEvent } from './useSound';

/**
 * The keys of a sound as it plays outside a round. Chords in turn show one at a time.
 * @param {{example: import('../../redux/exercises/shapes').Example, height: number}} props
 */
export function ExampleKeys({ example, height }) {
  const settings = useAppSelector(state => state.settings);
  const isSounding = useSoundingEvent() !== null;
  const { lead, passage } = exampleOf(example, settings);
  const { events, key } = passage;
  const chord = isSounding && events.length > 1 ? [] : events[0].notes;
  return (
    <NamedKeys
      notes={key ? chord : notesIn(passage)}
      mark="resting"
      others={[...(lead ? [lead.key.tonic] : []), ...notesIn(passage)]}
      height={height}
    />
  );
}
