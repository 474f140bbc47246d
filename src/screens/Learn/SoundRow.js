import { memo } from 'react';
import { lessonHolding } from '../../redux/catalogue/lessons';
import { songsOf } from '../../redux/catalogue/tunes';
import { fullNameOf, namesOf } from '../words/soundNames';
import { TRACK_LOOKS } from '../words/tracks';
import { useNames } from '../words/names';
import { ListRow } from './ListRow';

/**
 * @param {object} props
 * @param {import('../../redux/catalogue/catalogue').Item} props.item
 * @param {boolean} [props.isFound] Among other tracks, it names its own, and every song that it may be found by.
 * @param {(itemId: string) => void} props.onOpen
 */
function Row({ item, isFound, onOpen }) {
  const { id, track, name, abbrev, hooks } = item;
  const names = useNames();
  // Its page plays it in the key of the lesson that brings it in.
  const quality = item.solfege
    ? lessonHolding({ itemId: id })?.keys?.[0]
    : undefined;
  const caption = [
    ...(isFound ? [TRACK_LOOKS[track].title] : []),
    // A pattern's first other name is its British one.
    ...(item.pattern ? item.aliases.slice(0, 1) : []),
    ...(isFound ? songsOf(item) : hooks).map(song => song.title),
  ].join(' · ');
  return (
    <ListRow
      label={namesOf({ itemId: id }).spoken}
      title={fullNameOf(item, names, quality)}
      symbol={
        abbrev === name || item.bothNames ? undefined : names.abbrev(item)
      }
      caption={caption}
      onPress={() => onOpen(id)}
    />
  );
}

/** Drawn once, so that a keystroke pays only for the rows that it brings back. */
export const SoundRow = memo(Row);
