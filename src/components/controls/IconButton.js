import { StyleSheet } from 'react-native';
import { Icon } from '../look/Icon';
import { Touchable } from './Touchable';

/**
 * @param {object} props
 * @param {string} props.label
 * @param {import('../look/Icon').IconName} props.icon
 * @param {number} [props.size]
 * @param {() => void} props.onPress
 * @param {boolean} [props.disabled]
 * @param {boolean} [props.wary] See `Touchable`.
 */
export function IconButton({ icon, size = 26, ...rest }) {
  return (
    <Touchable {...rest} style={styles.button}>
      <Icon name={icon} size={size} tone={rest.disabled ? 'line' : 'ink'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
