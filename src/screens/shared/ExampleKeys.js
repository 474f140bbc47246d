import { exampleOf } from '../../redux/exercises/exercises';
import { notesIn, spell } from '../../redux/exercises/spelling';
import { useAppSelector } from '../../redux/app/hooks';
import { NamedKeys } from './NamedKeys';
import { useSoundingStep } from './useSound';

/**
 * The keys of a sound as it plays outside a round. Chords in turn show one at a time.
 * @param {{example: import('../../redux/examples/examples').Example, height: number}} props
 */
export function ExampleKeys({ example, height }) {
  const settings = useAppSelector(state => state.settings);
  const isSounding = useSoundingStep() !== null;
  const question = exampleOf(example, settings);
  const spelling = spell(question);
  const tonic = question.key
    ? [{ midi: question.rootMidi, name: spelling.from }]
    : [];
  const [first] = spelling.steps;
  const chord = isSounding && spelling.steps.length > 1 ? [] : first.notes;
  return (
    <NamedKeys
      notes={first.symbol ? chord : notesIn(spelling)}
      mark="resting"
      others={[...tonic, ...notesIn(spelling)]}
      height={height}
    />
  );
}
