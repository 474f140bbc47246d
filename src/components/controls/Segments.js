import { View } from 'react-native';
import { Text } from '../look/Text';
import { capitalised } from '../look/format';
import { themedStyles } from '../look/theme';
import { Touchable } from './Touchable';

/** How far each target reaches above and below what is drawn. */
const REACH = 11;

/**
 * Radio buttons as one small pill, which takes no more height than a line of text.
 * @template {string} Value
 * @param {object} props
 * @param {string} props.label
 * @param {readonly Value[]} props.options
 * @param {Value} props.value
 * @param {(option: Value) => void} props.onChange
 */
export function Segments({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option, place) => (
        <Touchable
          key={option}
          role="radio"
          label={capitalised(option)}
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={styles.target}
        >
          <View
            style={[
              styles.segment,
              place === 0 && styles.first,
              place === options.length - 1 && styles.last,
              option === value && styles.chosen,
            ]}
          >
            <Text
              variant="captionBold"
              tone={option === value ? 'onFill' : 'muted'}
              centered
            >
              {capitalised(option)}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  group: { flexDirection: 'row', marginVertical: -REACH },
  target: { justifyContent: 'center', paddingVertical: REACH },
  segment: {
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderWidth: 1,
    borderColor: colors.line,
  },
  first: { borderTopLeftRadius: 10, borderBottomLeftRadius: 10 },
  last: { borderTopRightRadius: 10, borderBottomRightRadius: 10 },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
