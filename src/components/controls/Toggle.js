import { View } from 'react-native';
import { Fill } from '../layout/Row';
import { Text } from '../look/Text';
import { Touchable } from './Touchable';
import { themedStyles } from '../look/theme';

/**
 * A switch whose whole row takes the tap, since the platform's own is under 48 dp.
 * @param {{title: string, detail: string, isOn: boolean, onChange: (isOn: boolean) => void}} props
 */
export function Toggle({ title, detail, isOn, onChange }) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      label={title}
      accessibilityHint={detail}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <Fill>
        <Text variant="label">{title}</Text>
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      </Fill>
      <View style={[styles.track, isOn && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  track: {
    width: 50,
    padding: 3,
    borderRadius: 15,
    backgroundColor: colors.muted,
  },
  on: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: 12,
    backgroundColor: colors.onFill,
  },
}));
