import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { GAP, MIN_TARGET, RADIUS, useColors } from '../../components/theme';
import { useIsShort } from '../../components/useIsShort';
import { getItem } from '../../redux/catalogue/catalogue';

/** @typedef {import('../../components/theme').Tone} Tone */
/** @typedef {import('../../redux/drill/session').Attempt} Attempt */

/**
 * @type {Record<'open' | 'other' | 'right' | 'wrong', {
 *   fill: Tone, edge: Tone, abbrev: Tone, name: Tone,
 *   icon?: import('../../components/Icon').IconName, spoken?: string,
 * }>}
 */
const LOOKS = {
  open: { fill: 'surface', edge: 'line', abbrev: 'ink', name: 'muted' },
  other: { fill: 'background', edge: 'line', abbrev: 'muted', name: 'muted' },
  right: {
    fill: 'right',
    edge: 'right',
    abbrev: 'onFill',
    name: 'onFill',
    icon: 'checkmark',
    spoken: 'right answer',
  },
  wrong: {
    fill: 'wrong',
    edge: 'wrong',
    abbrev: 'onFill',
    name: 'onFill',
    icon: 'close',
    spoken: 'your guess, wrong',
  },
};

/**
 * @param {string} itemId
 * @param {Attempt | undefined} result
 * @param {boolean} disabled
 */
function lookOf(itemId, result, disabled) {
  if (itemId === result?.itemId) {
    return LOOKS.right;
  }
  if (itemId === result?.answerId) {
    return LOOKS.wrong;
  }
  return disabled ? LOOKS.other : LOOKS.open;
}

/**
 * @param {object} props
 * @param {string[]} props.itemIds
 * @param {Attempt | undefined} props.result
 * @param {boolean} props.disabled
 * @param {(itemId: string) => void} props.onAnswer
 */
export function AnswerGrid({ itemIds, result, disabled, onAnswer }) {
  const colors = useColors();
  const isShort = useIsShort();
  const isLargeText = useWindowDimensions().fontScale > 1.3;
  const columns = isLargeText || [2, 4].includes(itemIds.length) ? 2 : 3;
  const isDense = itemIds.length > 6;
  const shortHeight = isDense ? MIN_TARGET : 76;
  const minHeight = isShort ? shortHeight : isDense ? 64 : 92;
  const flexBasis = /** @type {const} */ (`${100 / columns - 5}%`);

  return (
    <View style={[styles.grid, isShort && styles.tight]}>
      {itemIds.map(getItem).map(({ id, abbrev, name, spoken }) => {
        const look = lookOf(id, result, disabled);
        return (
          <Touchable
            key={id}
            label={look.spoken ? `${spoken}, ${look.spoken}` : spoken}
            disabled={disabled}
            onPress={() => onAnswer(id)}
            style={[
              styles.answer,
              {
                flexBasis,
                minHeight,
                backgroundColor: colors[look.fill],
                borderColor: colors[look.edge],
              },
            ]}
          >
            <Row gap={4}>
              <Text variant="title" tone={look.abbrev}>
                {abbrev}
              </Text>
              {look.icon && <Icon name={look.icon} size={18} tone="onFill" />}
            </Row>
            <Text
              variant="caption"
              tone={look.name}
              centered
              style={isShort && columns === 3 && styles.smallName}
            >
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  tight: { gap: 6 },
  answer: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    paddingVertical: 1,
    borderRadius: RADIUS,
    borderWidth: 1,
  },
  smallName: { fontSize: 12 },
});
