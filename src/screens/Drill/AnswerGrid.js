import { StyleSheet, View } from 'react-native';
import { GAP, MIN_TARGET } from '../../components/theme';
import { useIsLargeText } from '../../components/useIsLargeText';
import { useIsShort } from '../../components/useIsShort';
import { getItem } from '../../redux/catalogue/catalogue';
import { Answer, isWordy } from './Answer';

/**
 * @param {import('../../redux/catalogue/catalogue').Item[]} items
 * @param {boolean} isLargeText
 */
function columnsFor(items, isLargeText) {
  if (isLargeText) {
    return items[0].track === 'interval' ? 2 : 1;
  }
  const fillsPairs = items.length % 2 === 0 && items.length % 3 !== 0;
  return fillsPairs || isWordy(items[0]) ? 2 : 3;
}

/**
 * The fewer the rows, the taller each can be.
 * @param {number} rows
 * @param {boolean} isShort
 */
function heightFor(rows, isShort) {
  if (isShort) {
    return rows > 2 ? MIN_TARGET : 68;
  }
  return rows > 4 ? 54 : rows > 2 ? 64 : 92;
}

/**
 * @param {object} props
 * @param {string[]} props.itemIds
 * @param {import('../../redux/drill/session').Attempt | undefined} props.result
 * @param {boolean} props.disabled
 * @param {(itemId: string) => void} props.onAnswer
 */
export function AnswerGrid({ itemIds, result, disabled, onAnswer }) {
  const isShort = useIsShort();
  const items = itemIds.map(getItem);
  const columns = columnsFor(items, useIsLargeText());
  const size = {
    flexBasis: /** @type {const} */ (`${100 / columns - 5}%`),
    minHeight: heightFor(Math.ceil(items.length / columns), isShort),
  };

  /** @param {string} id */
  function stateOf(id) {
    if (id === result?.itemId) {
      return 'right';
    }
    if (id === result?.answerId) {
      return 'wrong';
    }
    return disabled ? 'other' : 'open';
  }

  return (
    <View style={[styles.grid, isShort && styles.tight]}>
      {items.map((item, place) => (
        <Answer
          key={item.id}
          item={item}
          state={stateOf(item.id)}
          takesFocus={place === 0 && !disabled}
          size={size}
          onPress={() => onAnswer(item.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  tight: { gap: 6 },
});
