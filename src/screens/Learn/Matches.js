import { useState } from 'react';
import { View } from 'react-native';
import { Announced } from '../../components/feedback/Announced';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Link } from '../../components/controls/Link';
import { searchItems } from '../../redux/catalogue/search';
import { searchSongs } from '../../redux/catalogue/searchSongs';
import { searchWords } from '../../redux/catalogue/words';
import { SongRow } from './SongRow';
import { SoundRow } from './SoundRow';
import { WordList } from './WordList';

const NO_MATCH = 'No sound matches';
/** A screenful. One letter matches most sounds, and drawing them would hold up the next. */
const SHOWN_AT_FIRST = 10;

/**
 * What a search finds, the closest first.
 * @param {import('./Contents').Ways & {query: string, onClear: () => void}} props
 */
export function Matches({ query, onSound, onSong, onWord, onClear }) {
  const [shownInFull, setShownInFull] = useState('');
  const found = [...searchItems(query), ...searchSongs(query)];
  const words = searchWords(query);
  const shown = shownInFull === query ? found : found.slice(0, SHOWN_AT_FIRST);

  if (found.length + words.length === 0) {
    return (
      <Announced message={NO_MATCH}>
        <EmptyState
          icon="search"
          title={NO_MATCH}
          detail="Try a name such as minor third, a symbol such as m7b5, or a song."
        >
          <Button title="Clear search" onPress={onClear} />
        </EmptyState>
      </Announced>
    );
  }
  return (
    <>
      {words.length > 0 && <WordList words={words} isFound onOpen={onWord} />}
      <View>
        {shown.map(each =>
          'phrases' in each ? (
            <SongRow key={each.id} song={each} isFound onOpen={onSong} />
          ) : (
            <SoundRow key={each.id} item={each} isFound onOpen={onSound} />
          ),
        )}
      </View>
      {shown.length < found.length && (
        <Link
          title={`Show all ${found.length} matches`}
          onPress={() => setShownInFull(query)}
        />
      )}
    </>
  );
}
