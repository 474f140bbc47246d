import { memo } from 'react';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { themedStyles } from '../../components/theme';

/**
 * @param {object} props
 * @param {import('../../redux/catalogue/catalogue').Item} props.item
 * @param {(itemId: string) => void} props.onOpen
 */
function Row({ item, onOpen }) {
  const styles = useStyles();
  const { id, name, abbrev, spoken, hooks } = item;
  const songs = hooks.map(hook => hook.title).join(' · ');
  return (
    <Touchable
      label={spoken}
      accessibilityHint={songs}
      onPress={() => onOpen(id)}
      style={styles.row}
    >
      <Text variant="label">{name}</Text>
      {abbrev !== name && (
        <Text variant="label" tone="accent">
          {abbrev}
        </Text>
      )}
      <Text variant="caption" tone="muted" style={styles.songs}>
        {songs}
      </Text>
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
    columnGap: 12,
    rowGap: 2,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  songs: { width: '100%' },
}));
