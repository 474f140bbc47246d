import { View } from 'react-native';
import { ButtonRow } from '../../components/ButtonRow';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { capitalised } from '../../components/format';
import { GAP, themedStyles } from '../../components/theme';

/**
 * A row of radio buttons.
 * @template {string} Option
 * @param {object} props
 * @param {string} props.title
 * @param {Option[]} props.options
 * @param {Option} props.value
 * @param {(option: Option) => void} props.onChange
 * @param {() => void} props.onSettle Called after each tap, on the chosen option too.
 */
export function Choice({ title, options, value, onChange, onSettle }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={title} style={styles.group}>
      <Text variant="label">{title}</Text>
      <ButtonRow minWidth={76}>
        {options.map(option => {
          const isChosen = option === value;
          return (
            <Touchable
              key={option}
              role="radio"
              label={capitalised(option)}
              aria-checked={isChosen}
              onPress={() => {
                onChange(option);
                onSettle();
              }}
              style={[styles.option, isChosen && styles.chosen]}
            >
              {isChosen && <Icon name="checkmark" size={16} tone="onFill" />}
              <Text variant="label" tone={isChosen ? 'onFill' : 'ink'}>
                {capitalised(option)}
              </Text>
            </Touchable>
          );
        })}
      </ButtonRow>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  group: { gap: GAP },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.line,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
