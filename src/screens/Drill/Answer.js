import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { RADIUS, useColors } from '../../components/theme';
import { useIsShort } from '../../components/useIsShort';

/** @typedef {import('../../components/theme').Tone} Tone */

/**
 * @type {Record<'open' | 'other' | 'right' | 'wrong', {
 *   fill: Tone, edge: Tone, headline: Tone, name: Tone,
 *   icon?: 'checkmark' | 'close', spoken?: string,
 * }>}
 */
const LOOKS = {
  open: { fill: 'surface', edge: 'line', headline: 'ink', name: 'muted' },
  other: { fill: 'background', edge: 'line', headline: 'muted', name: 'muted' },
  right: {
    fill: 'right',
    edge: 'right',
    headline: 'onFill',
    name: 'onFill',
    icon: 'checkmark',
    spoken: 'right answer',
  },
  wrong: {
    fill: 'wrong',
    edge: 'wrong',
    headline: 'onFill',
    name: 'onFill',
    icon: 'close',
    spoken: 'your guess, wrong',
  },
};

/**
 * Scales and progressions have no short symbol, so their buttons are wide.
 * @param {import('../../redux/catalogue/catalogue').Item} item
 */
export const isWordy = ({ track }) =>
  track === 'scale' || track === 'progression';

/**
 * @param {object} props
 * @param {import('../../redux/catalogue/catalogue').Item} props.item
 * @param {keyof typeof LOOKS} props.state
 * @param {boolean} props.takesFocus
 * @param {() => void} props.onPress
 */
export function Answer({ item, state, takesFocus, onPress }) {
  const colors = useColors();
  const isShort = useIsShort();
  const look = LOOKS[state];
  const { abbrev, name, spoken, track } = item;
  const wordyVariant = isShort && item.voicings ? 'captionBold' : 'label';
  return (
    <Touchable
      label={look.spoken ? `${spoken}, ${look.spoken}` : spoken}
      disabled={state !== 'open'}
      takesFocus={takesFocus}
      wary
      onPress={onPress}
      style={[
        styles.answer,
        { backgroundColor: colors[look.fill], borderColor: colors[look.edge] },
      ]}
    >
      <Row gap={4} style={styles.headline}>
        <Text
          variant={isWordy(item) ? wordyVariant : 'title'}
          tone={look.headline}
          centered
        >
          {track === 'scale' ? name : abbrev}
        </Text>
        {look.icon && !isWordy(item) && (
          <Icon name={look.icon} size={18} tone="onFill" />
        )}
      </Row>
      {track !== 'scale' && (
        <Text
          variant="caption"
          tone={look.name}
          centered
          style={isShort && styles.smallName}
        >
          {name}
        </Text>
      )}
      {look.icon && isWordy(item) && (
        // In the corner, where it cannot make the words wrap.
        <View style={[styles.badge, { backgroundColor: colors.background }]}>
          <Icon name={`${look.icon}-circle`} size={22} tone={look.fill} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  answer: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    paddingVertical: 1,
    borderRadius: RADIUS,
    borderWidth: 1,
  },
  headline: { maxWidth: '100%' },
  smallName: { fontSize: 12 },
  badge: { position: 'absolute', top: -6, right: -5, borderRadius: 12 },
});
