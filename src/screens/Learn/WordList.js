import { Button } from '../../components/controls/Button';
import { EvenGrid } from '../../components/layout/EvenGrid';
import { GAP } from '../../components/look/theme';
import { useIsLargeText } from '../../components/layout/useIsLargeText';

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
