import { StyleSheet } from 'react-native';
import { Text } from '../look/Text';
import { Touchable } from './Touchable';

/**
 * A quiet button, of words alone.
 * @param {{title: string, label?: string, onPress: () => void}} props
 */
export function Link({ title, label = title, onPress }) {
  return (
    <Touchable label={label} onPress={onPress} style={styles.link}>
      <Text
        variant="label"
        tone="accent"
        centered
        aria-hidden={label !== title}
      >
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexShrink: 1, justifyContent: 'center', paddingHorizontal: 6 },
});
