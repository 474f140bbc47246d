import { StatusBar, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { MAX_COLUMN_WIDTH, themedStyles, useIsDark } from './theme';

/**
 * One centred column, clear of the system bars.
 * @param {{children: import('react').ReactNode}} props
 */
export function AppFrame({ children }) {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.window}>
      <StatusBar barStyle={useIsDark() ? 'light-content' : 'dark-content'} />
      <View style={styles.column}>{children}</View>
    </SafeAreaView>
  );
}

const useStyles = themedStyles(colors => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: MAX_COLUMN_WIDTH },
}));
