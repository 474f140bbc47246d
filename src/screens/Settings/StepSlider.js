import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { MIN_TARGET, useColors } from '../../components/theme';

/**
 * A slider between step buttons, since the browser's slider takes no keyboard focus.
 * @param {object} props
 * @param {string} props.title
 * @param {number} props.min
 * @param {number} props.max
 * @param {number} props.step
 * @param {number} props.value
 * @param {(value: number) => string} props.format
 * @param {(value: number) => void} props.onChange Called when a drag ends.
 */
export function StepSlider({ title, min, max, step, value, format, onChange }) {
  const colors = useColors();
  const [dragged, setDragged] = useState(/** @type {number | null} */ (null));

  /** @param {number} raw Native sliders report 0.8 as 0.800000011. */
  function commit(raw) {
    const stepped = Number((Math.round(raw / step) * step).toFixed(2));
    setDragged(null);
    onChange(Math.min(max, Math.max(min, stepped)));
  }

  return (
    <View>
      <Row spread>
        <Text variant="label">{title}</Text>
        <Text tone="muted">{format(dragged ?? value)}</Text>
      </Row>
      <Row gap={0} style={styles.controls}>
        <IconButton
          label={`Decrease ${title.toLowerCase()}`}
          icon="remove"
          disabled={value <= min}
          onPress={() => commit(value - step)}
        />
        <Slider
          aria-label={title}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={value}
          aria-valuetext={format(value)}
          style={styles.slider}
          minimumValue={min}
          maximumValue={max}
          step={step}
          value={value}
          tapToSeek
          onValueChange={setDragged}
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
  slider: { flex: 1, height: MIN_TARGET },
});
