import { Keyboard, marked } from '../../components/Keyboard';
import { plural } from '../../components/format';
import { useIsShort } from '../../components/useIsShort';
import { getItem, spanOf } from '../../redux/catalogue/catalogue';
import { guessPrompt, pitchesOf } from '../../redux/exercises/notes';

/**
 * @param {import('../../redux/catalogue/catalogue').Item} item
 * @param {import('../../redux/catalogue/catalogue').Item | null} guess
 */
function describe(item, guess) {
  const isInterval = item.track === 'interval';
  /** @param {typeof item} sound */
  const size = sound =>
    isInterval
      ? plural(spanOf(sound), 'semitone')
      : `${sound.semitones.join(', ')} semitones`;
  const notes = `${size(item)} ${isInterval ? 'apart' : 'above the root'}`;
  return `Keyboard: the notes are ${notes}${guess ? `, and your guess is ${size(guess)}` : ''}`;
}

/**
 * The prompt's notes, and those of a wrong guess that it lacks.
 * @param {{prompt: import('../../redux/exercises/notes').Prompt, wrongId: string | null}} props
 */
export function ResultKeys({ prompt, wrongId }) {
  const guessed = wrongId ? pitchesOf(guessPrompt(prompt, wrongId)) : [];
  return (
    <Keyboard
      label={describe(
        getItem(prompt.itemId),
        wrongId ? getItem(wrongId) : null,
      )}
      marks={{
        ...marked(guessed, 'wrong'),
        ...marked(pitchesOf(prompt), 'right'),
      }}
      height={useIsShort() ? 40 : 68}
    />
  );
}
