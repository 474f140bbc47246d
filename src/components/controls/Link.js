import { StyleSheet } from 'react-native';
import { Text } from '../look/Text';
import { Touchable } from './Touchable';

/**
 * A quiet button, of words alone.
 * @param {{title: string, label?: string, isMinor?: boolean, onPress: () => void}} props
 */
export function Link({ title, label = title, isMinor, onPress }) {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.link, isMinor && styles.minor]}
    >
      <Text
        variant={isMinor ? 'captionBold' : 'label'}
        tone="accent"
        centered
        style={isMinor && styles.underlined}
        aria-hidden={label !== title}
      >
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexShrink: 1, justifyContent: 'center', paddingHorizontal: 6 },
  minor: { paddingHorizontal: 4 },
  underlined: { textDecorationLine: 'underline' },
});
