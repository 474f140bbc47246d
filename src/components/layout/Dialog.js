import { KeyboardAvoidingView, Modal, ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Card } from './Card';
import { useOpenDialog } from './openDialogs';
import { Text } from '../look/Text';
import { GUTTER, themedStyles } from '../look/theme';

/**
 * Left out, iOS turns a dialog to portrait. Info.plist still keeps phones upright.
 * @type {import('react-native').ModalProps['supportedOrientations']}
 */
const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

/**
 * The app's one dialog: `Alert` does nothing in a browser and takes no text on Android.
 * @param {{title: string, onDismiss: () => void, children: import('react').ReactNode}} props
 */
export function Dialog({ title, onDismiss, children }) {
  const styles = useStyles();
  useOpenDialog(onDismiss);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <SafeAreaView style={styles.safeArea}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.centre}
          >
            <Card style={styles.card}>
              <Text variant="title" role="heading">
                {title}
              </Text>
              {children}
            </Card>
          </ScrollView>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles(colors => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  safeArea: { flex: 1 },
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: GUTTER,
  },
  card: { width: '100%', maxWidth: 400, padding: 20 },
}));
