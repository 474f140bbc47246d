import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { Root } from './navigation/Root';

/** @param {{store: import('./redux/store').Store, children?: import('react').ReactNode}} props */
export function App({ store, children }) {
  return (
    <Provider store={store}>
      <SafeAreaProvider>
        <Root />
        {children}
      </SafeAreaProvider>
    </Provider>
  );
}
