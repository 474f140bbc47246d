import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { Theme } from './components/look/theme';
import { Root } from './navigation/Root';

/** @param {{store: import('./redux/app/store').Store, children?: import('react').ReactNode}} props */
export function App({ store, children }) {
  return (
    <Provider store={store}>
      <SafeAreaProvider>
        <Theme>
          <Root />
          {children}
        </Theme>
      </SafeAreaProvider>
    </Provider>
  );
}
