import {
  StackRouter,
  createNavigatorFactory,
  useNavigationBuilder,
} from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

/**
 * Shows the top screen, and keeps the others. In a browser the native stack does
 * the same, but makes launch wait for a header and animations that are never used.
 * @param {any} props
 */
function StackNavigator(props) {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(
    StackRouter,
    props,
  );
  return (
    <NavigationContent>
      {state.routes.map(({ key }, place) => (
        <View
          key={key}
          aria-hidden={place < state.index}
          style={place < state.index ? styles.covered : styles.top}
        >
          {descriptors[key].render()}
        </View>
      ))}
    </NavigationContent>
  );
}

export const createStack = createNavigatorFactory(StackNavigator);

const styles = StyleSheet.create({
  top: { flex: 1 },
  covered: { display: 'none' },
});
