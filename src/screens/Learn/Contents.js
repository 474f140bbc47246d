import { View } from 'react-native';
import { Fold } from '../../components/controls/Fold';
import { Text } from '../../components/look/Text';
import { plural } from '../../components/look/format';
import { getItem } from '../../redux/catalogue/catalogue';
import { familiesOf } from '../../redux/catalogue/groups';
import { SONGBOOK, songsIn } from '../../redux/catalogue/songbook';
import { TRACKS } from '../../redux/catalogue/tracks';
import { WORDS } from '../../redux/catalogue/words';
import { AREA_LOOKS } from '../words/areas';
import { TRACK_LOOKS } from '../words/tracks';
import { SongRow } from './SongRow';
import { SoundRow } from './SoundRow';
import { WordList } from './WordList';

/**
 * @typedef {object} Ways
 * @property {(itemId: string) => void} onSound
 * @property {(songId: string) => void} onSong
 * @property {(word: import('../../redux/catalogue/words').Word) => void} onWord
 */

/** @param {{title: string}} props */
const Subheading = ({ title }) => (
  <Text variant="captionBold" tone="muted" role="heading" aria-level={2}>
    {title}
  </Text>
);

/** @param {{track: import('../../redux/catalogue/tracks').Track, onSound: Ways['onSound']}} props */
function Families({ track, onSound }) {
  const groups = familiesOf(track);
  return groups.map(({ title, itemIds }) => (
    <View key={title}>
      {groups.length > 1 && <Subheading title={title} />}
      {itemIds.map(id => (
        <SoundRow key={id} item={getItem(id)} onOpen={onSound} />
      ))}
    </View>
  ));
}

/** @param {Pick<Ways, 'onSong'>} props */
function Songs({ onSong }) {
  return [...new Set(SONGBOOK.map(song => song.level))].sort().map(level => (
    <View key={level}>
      <Subheading title={`Level ${level}`} />
      {songsIn({ levels: [level] }).map(song => (
        <SongRow key={song.id} song={song} onOpen={onSong} />
      ))}
    </View>
  ));
}

/**
 * All of Learn, folded.
 * @param {Ways} props
 */
export function Contents({ onSound, onSong, onWord }) {
  return (
    <>
      <Fold title="What the words mean" icon="book-outline">
        <WordList words={WORDS} onOpen={onWord} />
      </Fold>
      {TRACKS.map(track => (
        <Fold
          key={track}
          title={TRACK_LOOKS[track].title}
          note={plural(
            familiesOf(track).flatMap(family => family.itemIds).length,
            'sound',
          )}
          icon={TRACK_LOOKS[track].icon}
        >
          <Families track={track} onSound={onSound} />
        </Fold>
      ))}
      <Fold
        title="Real tunes"
        note={plural(SONGBOOK.length, 'tune')}
        icon={AREA_LOOKS.melody.icon}
      >
        <Songs onSong={onSong} />
      </Fold>
    </>
  );
}
