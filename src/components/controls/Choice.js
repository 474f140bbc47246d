import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { EvenGrid } from '../layout/EvenGrid';
import { Row } from '../layout/Row';
import { Option } from './Option';
import { Text } from '../look/Text';
import { capitalised } from '../look/format';
import { GAP } from '../look/theme';
import { useIsLargeText } from '../layout/useIsLargeText';

const ROOMY_WIDTH = 375;

/**
 * A row of radio buttons.
 * @template {string} Value
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.note] Beside the title, such as an example.
 * @param {Value[]} props.options
 * @param {Value} props.value
 * @param {(option: Value) => void} props.onChange
 * @param {(option: Value) => string} [props.format]
 * @param {(option: Value) => boolean} [props.isLocked] Marks it as Premium.
 * @param {number} [props.columns] If its words are too long for three.
 * @param {() => void} [props.onSettle] Called after each tap, on the chosen option too.
 */
export function Choice({
  title,
  note,
  options,
  value,
  onChange,
  format = capitalised,
  isLocked,
  columns = 3,
  onSettle,
}) {
  const isNarrow = useWindowDimensions().width < ROOMY_WIDTH;
  const most = useIsLargeText() ? 2 : 3;
  return (
    <View role="radiogroup" aria-label={title} style={styles.group}>
      <Row spread>
        <Text variant="label">{title}</Text>
        {note && <Text tone="muted">{note}</Text>}
      </Row>
      <EvenGrid columns={Math.min(columns, most)} gap={GAP}>
        {options.map(option => (
          <Option
            key={option}
            role="radio"
            title={format(option)}
            compact={isNarrow && columns > 1 && options.length > 2}
            locked={isLocked?.(option)}
            checked={option === value}
            onPress={() => {
              onChange(option);
              onSettle?.();
            }}
          />
        ))}
      </EvenGrid>
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: GAP } });
