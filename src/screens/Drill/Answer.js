import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/look/Icon';
import { Row } from '../../components/layout/Row';
import { Text } from '../../components/look/Text';
import { Touchable } from '../../components/controls/Touchable';
import { RADIUS, useColors } from '../../components/look/theme';
import { useIsShort } from '../../components/layout/useIsShort';
import { getItem } from '../../redux/catalogue/catalogue';
import { PatternSign } from '../shared/staff/PatternSign';
import { TRACK_LOOKS } from '../words/tracks';
import { useNames } from '../words/names';

/** @typedef {import('../../components/look/theme').Tone} Tone */

/** @typedef {'open' | 'closed' | 'heard' | 'chosen' | 'right' | 'wrong'} AnswerState */

/**
 * @type {Record<AnswerState, {
 *   fill: Tone, edge: Tone, headline: Tone, name: Tone,
 *   icon?: 'checkmark' | 'close', spoken?: string,
 * }>}
 */
const LOOKS = {
  open: { fill: 'surface', edge: 'line', headline: 'ink', name: 'muted' },
  closed: {
    fill: 'background',
    edge: 'line',
    headline: 'muted',
    name: 'muted',
  },
  heard: {
    fill: 'surface',
    edge: 'line',
    headline: 'ink',
    name: 'muted',
    icon: 'checkmark',
  },
  chosen: {
    fill: 'accent',
    edge: 'accent',
    headline: 'onFill',
    name: 'onFill',
  },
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

/** @type {Record<import('../words/tracks').TrackLook['length'], Record<'tall' | 'short', 'title' | 'label' | 'captionBold'>>} */
const HEADLINES = {
  symbol: { tall: 'title', short: 'title' },
  words: { tall: 'label', short: 'label' },
  phrase: { tall: 'label', short: 'captionBold' },
};

/** A longer one, such as “7sus4”, leaves no room for a mark beside it. */
const LONGEST_SYMBOL = 4;

const INVERSIONS = ['1st inv', '2nd inv', '3rd inv'];

/** @typedef {import('../../redux/music/keys').Quality} Quality */

/**
 * @param {import('../../redux/catalogue/catalogue').Item} item
 * @param {import('../words/names').Names} names
 * @param {Quality} [quality]
 */
function wordsOn(item, names, quality) {
  const { track, inversionOf, inversion = 0 } = item;
  const { headline, caption } = TRACK_LOOKS[track];
  const named = {
    ...item,
    abbrev: names.abbrev(item),
    solfege: names.solfege(item, quality),
  };
  return inversionOf
    ? {
        headline: INVERSIONS[inversion - 1],
        caption: getItem(inversionOf).name,
      }
    : { headline: named[headline] ?? '', caption: caption && named[caption] };
}

/**
 * @param {object} props
 * @param {import('../../redux/catalogue/catalogue').Item} props.item
 * @param {Quality} [props.quality]
 * @param {boolean} props.isBare Leaves out its caption.
 * @param {AnswerState} props.state
 * @param {boolean} [props.takesFocus]
 * @param {boolean} [props.wary]
 * @param {(itemId: string) => void} props.onPress
 */
function AnswerButton({
  item,
  quality,
  isBare,
  state,
  takesFocus,
  wary,
  onPress,
}) {
  const colors = useColors();
  const isShort = useIsShort();
  const look = LOOKS[state];
  const { spoken } = item;
  const { headline, caption } = wordsOn(item, useNames(), quality);
  const usual = TRACK_LOOKS[item.track].length;
  const length =
    usual === 'symbol' && headline.length > LONGEST_SYMBOL ? 'words' : usual;
  return (
    <Touchable
      label={look.spoken ? `${spoken}, ${look.spoken}` : spoken}
      disabled={state === 'closed'}
      takesFocus={takesFocus}
      wary={wary}
      onPress={() => onPress(item.id)}
      style={[
        styles.answer,
        { backgroundColor: colors[look.fill], borderColor: colors[look.edge] },
      ]}
    >
      {item.pattern ? (
        <PatternSign itemId={item.id} tone={look.headline} />
      ) : (
        <Row
          gap={4}
          style={[styles.headline, length === 'words' && styles.words]}
        >
          <Text
            variant={HEADLINES[length][isShort ? 'short' : 'tall']}
            tone={look.headline}
            centered
          >
            {headline}
          </Text>
          {look.icon && length === 'symbol' && (
            <Icon name={look.icon} size={18} tone={look.name} />
          )}
        </Row>
      )}
      {caption && !isBare && (
        <Text
          variant="caption"
          tone={look.name}
          centered
          style={[
            isShort && styles.smallName,
            length === 'words' && styles.longName,
          ]}
        >
          {caption}
        </Text>
      )}
      {look.icon && length !== 'symbol' && (
        // In the corner, where it cannot make the words wrap.
        <View style={[styles.badge, { backgroundColor: colors.background }]}>
          <Icon
            name={`${look.icon}-circle`}
            size={22}
            tone={state === 'heard' ? 'muted' : look.fill}
          />
        </View>
      )}
    </Touchable>
  );
}

/** A result changes two buttons of up to 38. */
export const Answer = memo(AnswerButton);

const styles = StyleSheet.create({
  answer: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    paddingVertical: 1,
    borderRadius: RADIUS,
    borderWidth: 1,
  },
  headline: { maxWidth: '100%' },
  words: { paddingHorizontal: 8 },
  longName: { paddingHorizontal: 4 },
  smallName: { fontSize: 12 },
  badge: { position: 'absolute', top: -6, right: -5, borderRadius: 12 },
});
