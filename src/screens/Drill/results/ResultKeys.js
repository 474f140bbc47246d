import { marked } from '../../../components/music/Keyboard';
import { Text } from '../../../components/look/Text';
import { useIsShort } from '../../../components/layout/useIsShort';
import { notesIn } from '../../../redux/exercises/spelling';
import { NamedKeys } from '../../shared/NamedKeys';

/**
 * The answer's notes, with those that a guess lacked and those that it added.
 * @param {{explanation: import('./explain').Explanation}} props
 */
export function ResultKeys({ explanation }) {
  const {
    answer,
    title,
    notes,
    lacked = [],
    added = [],
    context = [],
  } = explanation;
  const isShort = useIsShort();
  const variant = isShort ? 'caption' : 'body';
  return (
    <>
      <Text variant={variant} tone="muted">
        <Text variant={isShort ? 'captionBold' : 'label'}>{title}</Text>
        {`\u2002${notes}`}
      </Text>
      <NamedKeys
        notes={notesIn(answer)}
        mark="right"
        exceptions={{
          ...marked(
            context
              .filter(
                note => !notesIn(answer).some(own => own.midi === note.midi),
              )
              .map(note => note.midi),
            'resting',
          ),
          ...marked(
            lacked.map(note => note.midi),
            'lacked',
          ),
          ...marked(
            added.map(note => note.midi),
            'wrong',
          ),
        }}
        others={[...context, ...added]}
        height={isShort ? 42 : 68}
      />
    </>
  );
}
