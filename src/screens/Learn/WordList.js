import { Button } from '../../components/Button';
import { EvenGrid } from '../../components/EvenGrid';
import { GAP } from '../../components/theme';
import { useIsLargeText } from '../../components/useIsLargeText';

/** @typedef {import('../../redux/catalogue/words').Word} Word */

/** @param {{words: Word[], isFound?: boolean, onOpen: (word: Word) => void}} props */
export function WordList({ words, isFound, onOpen }) {
  const columns = useIsLargeText() ? 1 : 2;
  return (
    <EvenGrid columns={columns} gap={GAP}>
      {words.map(word => (
        <Button
          key={word.title}
          title={word.title}
          icon={isFound ? 'book-outline' : undefined}
          onPress={() => onOpen(word)}
        />
      ))}
    </EvenGrid>
  );
}
