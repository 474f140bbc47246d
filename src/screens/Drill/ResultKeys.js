import { Keyboard, marked } from '../../components/Keyboard';
import { plural } from '../../components/format';
import { useIsShort } from '../../components/useIsShort';
import { getItem, traitsOf } from '../../redux/catalogue/catalogue';
import { soundOf } from '../../redux/exercises/exercises';
import { pitchesOf } from '../../redux/playback/steps';

/**
 * @param {import('../../redux/catalogue/catalogue').Item} item
 * @param {import('../../redux/catalogue/catalogue').Item | null} guess
 */
function describe(item, guess) {
  const isInterval = traitsOf(item.id).form === 'distance';
  /** @param {typeof item} sound */
  const size = sound =>
    isInterval
      ? plural(sound.semitones[1], 'semitone')
      : `${sound.semitones.join(', ')} semitones`;
  const notes = `${size(item)} ${isInterval ? 'apart' : 'above the root'}`;
  return `Keyboard: the notes are ${notes}${guess ? `, and your guess is ${size(guess)}` : ''}`;
}

/**
 * The prompt's notes, and those of a wrong guess that it lacks.
 * @param {{question: import('../../redux/exercises/exercises').Question, wrongId: string | null}} props
 */
export function ResultKeys({ question, wrongId }) {
  const guessed = wrongId ? pitchesOf(soundOf(question, [wrongId])) : [];
  return (
    <Keyboard
      label={describe(
        getItem(question.parts[0].itemId),
        wrongId ? getItem(wrongId) : null,
      )}
      marks={{
        ...marked(guessed, 'wrong'),
        ...marked(pitchesOf(question.steps), 'right'),
      }}
      height={useIsShort() ? 40 : 68}
    />
  );
}
