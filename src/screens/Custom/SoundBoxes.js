import { StyleSheet, View } from 'react-native';
import { useButtonRow } from '../../components/layout/ButtonRow';
import { Icon } from '../../components/look/Icon';
import { Fill } from '../../components/layout/Row';
import { Text } from '../../components/look/Text';
import { Touchable } from '../../components/controls/Touchable';
import { getItem } from '../../redux/catalogue/catalogue';
import { useNames } from '../words/names';
import { TRACK_LOOKS } from '../words/tracks';

/** @typedef {(itemIds: string[], isTicked: boolean) => void} OnTick */

/**
 * A checkbox for each of some sounds of one track.
 * @param {{itemIds: string[], chosen: string[], quality?: import('../../redux/music/keys').Quality, onTick: OnTick}} props
 */
export function SoundBoxes({ itemIds, chosen, quality, onTick }) {
  const names = useNames();
  const items = itemIds.map(getItem);
  const isWide = TRACK_LOOKS[items[0].track].length === 'phrase';
  const { row, cell } = useButtonRow({
    minWidth: isWide ? 200 : 120,
    columns: 2,
    rowGap: 0,
  });
  return (
    <View style={row}>
      {items.map(item => {
        const isChosen = chosen.includes(item.id);
        const caption = item.numerals
          ? names.abbrev(item)
          : names.solfege(item, quality);
        const name = (
          <Text style={styles.name}>{item.bothNames ?? item.name}</Text>
        );
        return (
          <Touchable
            key={item.id}
            role="checkbox"
            label={item.spoken}
            aria-checked={isChosen}
            onPress={() => onTick([item.id], !isChosen)}
            style={[cell, styles.sound]}
          >
            <Icon
              name={isChosen ? 'checkbox' : 'square-outline'}
              size={24}
              tone={isChosen ? 'accent' : 'muted'}
            />
            {caption ? (
              <Fill>
                {name}
                <Text variant="caption" tone="muted">
                  {caption}
                </Text>
              </Fill>
            ) : (
              name
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  sound: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 3,
  },
  name: { fontSize: 15, lineHeight: 19 },
});
