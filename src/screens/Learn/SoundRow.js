import { memo } from 'react';
import { Text } from '../../components/look/Text';
import { Touchable } from '../../components/controls/Touchable';
import { themedStyles } from '../../components/look/theme';
import { lessonHolding } from '../../redux/catalogue/lessons';
import { songsOf } from '../../redux/catalogue/tunes';
import { fullNameOf, namesOf } from '../words/soundNames';
import { TRACK_LOOKS } from '../words/tracks';
import { useNames } from '../words/names';

/**
 * @param {object} props
 * @param {import('../../redux/catalogue/catalogue').Item} props.item
 * @param {boolean} [props.isFound] Among other tracks, it names its own, and every song that it may be found by.
 * @param {(itemId: string) => void} props.onOpen
 */
function Row({ item, isFound, onOpen }) {
  const styles = useStyles();
  const { id, track, name, abbrev, hooks } = item;
  const names = useNames();
  // Its page plays it in the key of the lesson that brings it in.
  const quality = item.solfege
    ? lessonHolding({ itemId: id })?.keys?.[0]
    : undefined;
  const caption = [
    ...(isFound ? [TRACK_LOOKS[track].title] : []),
    ...(isFound ? songsOf(item) : hooks).map(song => song.title),
  ].join(' · ');
  return (
    <Touchable
      label={namesOf({ itemId: id }).spoken}
      accessibilityHint={caption}
      onPress={() => onOpen(id)}
      style={styles.row}
    >
      <Text variant="label">{fullNameOf(item, names, quality)}</Text>
      {abbrev !== name && !item.bothNames && (
        <Text variant="label" tone="accent">
          {names.abbrev(item)}
        </Text>
      )}
      {caption !== '' && (
        <Text variant="caption" tone="muted" style={styles.caption}>
          {caption}
        </Text>
      )}
    </Touchable>
  );
}

/** Drawn once, so that a keystroke pays only for the rows that it brings back. */
export const SoundRow = memo(Row);

const useStyles = themedStyles(colors => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignContent: 'center',
    columnGap: 12,
    rowGap: 2,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  caption: { width: '100%' },
}));
