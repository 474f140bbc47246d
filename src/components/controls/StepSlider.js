import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { Row } from '../layout/Row';
import { Slider } from './Slider';
import { Text } from '../look/Text';
import { MIN_TARGET, useColors } from '../look/theme';

/**
 * A slider between step buttons, since the browser's slider takes no keyboard focus.
 * @param {object} props
 * @param {string} props.title
 * @param {number} props.min
 * @param {number} props.max
 * @param {number} props.step
 * @param {number} props.value
 * @param {(value: number) => string} props.format
 * @param {(value: number) => void} props.onChange
 * @param {() => void} [props.onSettle] Called when a drag or a step ends.
 */
export function StepSlider({
  title,
  min,
  max,
  step,
  value,
  format,
  onChange,
  onSettle,
}) {
  const colors = useColors();

  /** @param {number} raw Native sliders report 0.8 as 0.800000011. */
  function change(raw) {
    const stepped = Number((Math.round(raw / step) * step).toFixed(2));
    onChange(Math.min(max, Math.max(min, stepped)));
  }

  /** @param {number} raw */
  function commit(raw) {
    change(raw);
    onSettle?.();
  }

  return (
    <View>
      <Row spread>
        <Text variant="label">{title}</Text>
        <Text tone="muted">{format(value)}</Text>
      </Row>
      <Row gap={0} style={styles.controls}>
        <IconButton
          label={`Decrease ${title.toLowerCase()}`}
          icon="remove"
          disabled={value <= min}
          onPress={() => commit(value - step)}
        />
        <Slider
          label={title}
          valueText={format(value)}
          style={styles.slider}
          minimumValue={min}
          maximumValue={max}
          step={step}
          value={value}
          onValueChange={change}
          onSlidingComplete={commit}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.line}
          thumbTintColor={colors.accent}
        />
        <IconButton
          label={`Increase ${title.toLowerCase()}`}
          icon="add"
          disabled={value >= max}
          onPress={() => commit(value + step)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { marginHorizontal: -12, marginBottom: -8 },
  slider: { flex: 1, minHeight: MIN_TARGET },
});
