import { Platform, View } from 'react-native';
import { useKeyboardFocus } from '../../../components/controls/useKeyboardFocus';
import { useIsShort } from '../../../components/layout/useIsShort';
import { Icon } from '../../../components/look/Icon';
import { Text } from '../../../components/look/Text';
import { RADIUS, themedStyles } from '../../../components/look/theme';
import { useTapEvents } from './useTapEvents';

/**
 * Where a rhythm is tapped. A tap makes no sound, which a phone would play late.
 * @param {{isOpen: boolean, isLarge: boolean, count: number, onTap: (ms: number) => void}} props
 */
export function Pad({ isOpen, isLarge, count, onTap }) {
  const styles = useStyles();
  const isShort = useIsShort();
  const tone = isOpen ? 'accent' : 'muted';
  return (
    <View
      {...useTapEvents(ms => isOpen && onTap(ms))}
      ref={useKeyboardFocus(isOpen)}
      accessible
      aria-label="Tap here"
      aria-disabled={!isOpen}
      style={[styles.pad, isLarge && styles.large, isOpen && styles.open]}
    >
      {!isShort && <Icon name="finger-print" size={56} tone={tone} />}
      <Text variant="label" tone={tone}>
        {isOpen ? 'Tap here' : 'Listen first'}
      </Text>
      <View style={styles.dots}>
        {Array.from({ length: count }, (_, tap) => (
          <View key={tap} style={styles.dot} />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  pad: {
    flexGrow: 8,
    minHeight: 112,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    borderRadius: RADIUS,
    borderWidth: 2,
    borderColor: colors.line,
    // Or a browser would zoom on quick taps, and select the words.
    ...Platform.select({
      web: { touchAction: 'none', userSelect: /** @type {const} */ ('none') },
    }),
  },
  large: { flexBasis: '50%', flexShrink: 1 },
  open: { borderColor: colors.accent, backgroundColor: `${colors.accent}1A` },
  dots: {
    flexDirection: 'row',
    gap: 6,
    height: 8,
    maxWidth: '90%',
    overflow: 'hidden',
  },
  dot: { width: 8, borderRadius: 4, backgroundColor: colors.accent },
}));
