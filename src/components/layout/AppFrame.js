import { useState } from 'react';
import { KeyboardAvoidingView, StatusBar, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { PressGuard, createPressGuard } from '../controls/strayPress';
import { MAX_COLUMN_WIDTH, themedStyles, useIsDark } from '../look/theme';

/**
 * One centred column, clear of the system bars and the keyboard.
 * @param {{children: import('react').ReactNode}} props
 */
export function AppFrame({ children }) {
  const styles = useStyles();
  const [guard] = useState(createPressGuard);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.window}>
      <SafeAreaView style={styles.safeArea}>
        <StatusBar barStyle={useIsDark() ? 'light-content' : 'dark-content'} />
        <View role="main" style={styles.column}>
          <PressGuard value={guard}>{children}</PressGuard>
        </View>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(colors => ({
  window: { flex: 1, backgroundColor: colors.background },
  safeArea: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: MAX_COLUMN_WIDTH },
}));
