import { useState } from 'react';
import { View } from 'react-native';
import { Icon } from '../look/Icon';
import { Fill } from '../layout/Row';
import { Text } from '../look/Text';
import { Touchable } from './Touchable';
import { GUTTER, RADIUS, themedStyles } from '../look/theme';

/**
 * A title that unfolds its content, which is not drawn until then.
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.note]
 * @param {import('../look/Icon').IconName} props.icon
 * @param {boolean} [props.startsOpen]
 * @param {import('react').ReactNode} props.children
 */
export function Fold({ title, note, icon, startsOpen = false, children }) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(startsOpen);
  return (
    <View style={styles.fold}>
      <Touchable
        label={note ? `${title}, ${note}` : title}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.title}
      >
        <Icon name={icon} tone="accent" />
        <Fill>
          <Text variant="label">{title}</Text>
          {note && (
            <Text variant="caption" tone="muted">
              {note}
            </Text>
          )}
        </Fill>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="muted" />
      </Touchable>
      {isOpen && <View style={styles.content}>{children}</View>}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  fold: {
    paddingHorizontal: GUTTER,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 10,
  },
  content: { gap: GUTTER, paddingTop: 4, paddingBottom: 12 },
}));
