import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';

/** @typedef {import('../../redux/catalogue/words').Word} Word */

/** @param {{words: Word[], isFound?: boolean, onOpen: (word: Word) => void}} props */
export function WordList({ words, isFound, onOpen }) {
  return (
    <ButtonRow minWidth={96} columns={3}>
      {words.map(word => (
        <Button
          key={word.title}
          title={word.title}
          icon={isFound ? 'book-outline' : undefined}
          onPress={() => onOpen(word)}
        />
      ))}
    </ButtonRow>
  );
}
