import { Text, View } from 'react-native';
import { Icon } from '../look/Icon';
import { themedStyles } from '../look/theme';

/** Enough for an octave from any note, when the first key is a C or an F. */
const MIN_WHITE_KEYS = 11;
/** Past this, a key is too narrow for its name. */
const MAX_NAMED_WHITE_KEYS = 17;
const BLACK_KEY_WIDTH = 0.66;

/** @typedef {'right' | 'lacked' | 'wrong' | 'sounding' | 'resting'} Mark */

/** @param {number} midi */
const isBlack = midi => [1, 3, 6, 8, 10].includes(midi % 12);

/**
 * The keys from the C or F at or below the lowest note to past the highest,
 * with their left edges in white keys.
 * @param {number[]} pitches
 */
function keysAround(pitches) {
  const [lowest, highest] = [Math.min(...pitches), Math.max(...pitches)];
  const c = lowest - (lowest % 12);
  const last = isBlack(highest) ? highest + 1 : highest;
  const keys = [];
  let whites = 0;
  let midi = lowest - c < 5 ? c : c + 5;
  for (; whites < MIN_WHITE_KEYS || midi <= last; midi++) {
    const left = isBlack(midi) ? whites - BLACK_KEY_WIDTH / 2 : whites++;
    keys.push({ midi, left });
  }
  return { keys, whites };
}

/**
 * A syllable's sharp or flat goes under it, where it covers no neighbour.
 * @param {string} name
 */
const signBelow = name => name.replace(/(\w\w)([♯♭])/, '$1\n$2');

/**
 * `marked([60, 64], 'right')` → `{60: 'right', 64: 'right'}`
 * @param {number[]} pitches
 * @param {Mark} mark
 */
export const marked = (pitches, mark) =>
  Object.fromEntries(pitches.map(midi => [midi, mark]));

/**
 * A small piano.
 * @param {object} props
 * @param {string} props.label
 * @param {Record<number, Mark>} props.marks By MIDI number.
 * @param {Record<number, string>} props.names Of the marked keys.
 * @param {number[]} [props.range] Pitches to make room for, if not the marked ones.
 * @param {number} props.height
 */
export function Keyboard({
  label,
  marks,
  names,
  range = Object.keys(marks).map(Number),
  height,
}) {
  const styles = useStyles();
  const { keys, whites } = keysAround(range);
  /** @param {number} whiteKeys */
  const across = whiteKeys =>
    /** @type {const} */ (`${(100 * whiteKeys) / whites}%`);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.keyboard, { height }]}
    >
      {keys.map(({ midi, left }) => {
        const mark = marks[midi];
        return (
          <View
            key={midi}
            style={[
              styles.key,
              isBlack(midi)
                ? [
                    styles.black,
                    { left: across(left), width: across(BLACK_KEY_WIDTH) },
                  ]
                : styles.white,
              mark && styles[mark],
            ]}
          >
            {mark === 'wrong' ? (
              <Icon name="close" size={13} tone="onFill" />
            ) : (
              mark &&
              (names[midi] && whites <= MAX_NAMED_WHITE_KEYS ? (
                <Text
                  allowFontScaling={false}
                  style={[
                    styles.name,
                    isBlack(midi) && [styles.tag, styles[mark]],
                    names[midi].length > 2 && styles.longName,
                    mark === 'resting' && styles.darkName,
                    mark === 'lacked' && styles.lackedName,
                  ]}
                >
                  {signBelow(names[midi])}
                </Text>
              ) : (
                <View style={[styles.dot, mark === 'resting' && styles.dark]} />
              ))
            )}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  keyboard: { flexDirection: 'row' },
  key: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: 3,
    borderWidth: 1,
    borderBottomLeftRadius: 4,
    borderBottomRightRadius: 4,
  },
  white: {
    flex: 1,
    borderColor: colors.keyEdge,
    backgroundColor: colors.whiteKey,
  },
  black: {
    position: 'absolute',
    zIndex: 1,
    height: '60%',
    borderColor: colors.blackKey,
    backgroundColor: colors.blackKey,
  },
  right: { backgroundColor: colors.right },
  lacked: { backgroundColor: colors.warm },
  wrong: { backgroundColor: colors.wrong },
  sounding: { backgroundColor: colors.litKey },
  resting: { backgroundColor: colors.restingKey },
  name: {
    width: 28,
    maxWidth: 28,
    color: colors.onFill,
    fontSize: 12,
    lineHeight: 14,
    fontWeight: '700',
    textAlign: 'center',
  },
  // A black key is narrower than its name, which so gets a ground of its own.
  tag: {
    width: 25,
    marginBottom: -4,
    borderWidth: 1,
    borderColor: colors.blackKey,
    borderRadius: 5,
    overflow: 'hidden',
  },
  longName: { fontSize: 11, lineHeight: 11, letterSpacing: -0.5 },
  darkName: { color: colors.blackKey },
  lackedName: { textDecorationLine: 'underline' },
  dot: {
    width: '55%',
    maxWidth: 7,
    aspectRatio: 1,
    marginBottom: 1,
    borderRadius: 4,
    backgroundColor: colors.onFill,
  },
  dark: { backgroundColor: colors.blackKey },
}));
