import { View } from 'react-native';
import { Icon } from './Icon';
import { themedStyles, useColors } from './theme';

/** Enough for an octave from any note, when the first key is a C or an F. */
const WHITE_KEYS = 11;
const BLACK_KEY_WIDTH = 0.66;

/** @param {number} midi */
const isBlack = midi => [1, 3, 6, 8, 10].includes(midi % 12);

/**
 * The keys from the C or F at or below a note, with their left edges in white keys.
 * @param {number} lowest
 */
function keysFrom(lowest) {
  const c = lowest - (lowest % 12);
  const keys = [];
  let whites = 0;
  for (let midi = lowest - c < 5 ? c : c + 5; whites < WHITE_KEYS; midi++) {
    const left = isBlack(midi) ? whites - BLACK_KEY_WIDTH / 2 : whites++;
    keys.push({ midi, left });
  }
  return keys;
}

/** @param {number} whiteKeys */
const across = whiteKeys =>
  /** @type {const} */ (`${(100 * whiteKeys) / WHITE_KEYS}%`);

/**
 * A small piano. A key in both lists shows as right.
 * @param {{label: string, right: number[], wrong: number[], height: number}} props
 */
export function Keyboard({ label, right, wrong, height }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View accessible role="img" aria-label={label} style={{ height }}>
      {keysFrom(Math.min(...right, ...wrong)).map(({ midi, left }) => {
        const isRight = right.includes(midi);
        const isMarked = isRight || wrong.includes(midi);
        return (
          <View
            key={midi}
            style={[
              styles.key,
              isBlack(midi) ? styles.black : styles.white,
              { left: across(left) },
              isMarked && {
                backgroundColor: isRight ? colors.right : colors.wrong,
              },
            ]}
          >
            {isMarked && (
              <Icon
                name={isRight ? 'ellipse' : 'close'}
                size={isRight ? 8 : 13}
                tone="onFill"
              />
            )}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  key: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: 3,
    borderWidth: 1,
    borderBottomLeftRadius: 4,
    borderBottomRightRadius: 4,
  },
  white: {
    width: across(1),
    height: '100%',
    borderColor: colors.keyEdge,
    backgroundColor: colors.whiteKey,
  },
  black: {
    zIndex: 1,
    width: across(BLACK_KEY_WIDTH),
    height: '60%',
    borderColor: colors.blackKey,
    backgroundColor: colors.blackKey,
  },
}));
