import { ScrollView, StyleSheet } from 'react-native';
import { EvenGrid } from '../../components/layout/EvenGrid';
import { GAP, useColors } from '../../components/look/theme';
import { useIsLargeText } from '../../components/layout/useIsLargeText';
import { useIsShort } from '../../components/layout/useIsShort';
import { getItem } from '../../redux/catalogue/catalogue';
import { TRACK_LOOKS } from '../words/tracks';
import { Answer } from './Answer';
import { MOST_IN_VIEW } from './Stage';

/**
 * @param {import('../../redux/catalogue/catalogue').Item[]} items
 * @param {boolean} isLargeText
 */
function columnsFor(items, isLargeText) {
  const { columns, largeTextColumns } = TRACK_LOOKS[items[0].track];
  if (isLargeText) {
    return largeTextColumns;
  }
  // Rows of two, where rows of three would leave one or two over.
  return columns === 3 && [4, 8, 10].includes(items.length) ? 2 : columns;
}

/**
 * How tall a row grows when there is room. The fewer the rows, the taller.
 * @param {number} rows
 */
const tallestRow = rows => (rows > 2 ? 68 : 92);

const BARE_COLUMNS = 4;

/** Room for the mark in an answer's corner, which the scroller would cut. */
const BLEED = 6;

/**
 * The answers take the room that they need before the stage does, and scroll
 * only if the stage at its smallest leaves too little.
 * @param {object} props
 * @param {string[]} props.itemIds
 * @param {(itemId: string) => import('./Answer').AnswerState} props.stateOf
 * @param {import('../../redux/music/keys').Quality} [props.quality] Of their key, which a degree's syllable may follow.
 * @param {boolean} [props.isLine] Its slots need room too.
 * @param {boolean} [props.takesFocus]
 * @param {boolean} [props.wary] See `Touchable`.
 * @param {(itemId: string) => void} props.onPress
 */
export function AnswerGrid({
  itemIds,
  stateOf,
  quality,
  isLine,
  takesFocus,
  wary,
  onPress,
}) {
  const colors = useColors();
  const gap = useIsShort() ? 6 : GAP;
  const isLargeText = useIsLargeText();
  const items = itemIds.map(getItem);
  const { captionsUpTo = Infinity } = TRACK_LOOKS[items[0].track];
  const isBare = items.length > captionsUpTo || Boolean(isLine && isLargeText);
  const columns =
    isBare && !isLargeText ? BARE_COLUMNS : columnsFor(items, isLargeText);
  const rows = Math.ceil(items.length / columns);
  const maxHeight = isLargeText ? undefined : rows * (tallestRow(rows) + gap);

  return (
    <ScrollView
      persistentScrollbar
      style={[
        styles.scroller,
        { maxHeight, borderColor: colors.line },
        items.length > MOST_IN_VIEW && styles.ruled,
      ]}
      contentContainerStyle={styles.grid}
    >
      <EvenGrid columns={columns} gap={gap} fills>
        {items.map(item => (
          <Answer
            key={item.id}
            item={item}
            quality={quality}
            isBare={isBare}
            state={stateOf(item.id)}
            takesFocus={item === items[0] && takesFocus}
            wary={wary}
            onPress={onPress}
          />
        ))}
      </EvenGrid>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginTop: -BLEED, marginHorizontal: -BLEED },
  // Sets answers that scroll apart from a result that does too.
  ruled: { marginTop: 0, borderTopWidth: 1 },
  grid: { flexGrow: 1, paddingTop: BLEED, paddingHorizontal: BLEED },
});
