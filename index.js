// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/App';
import { createDevice } from './src/redux/app/device';
import { launch } from './src/redux/app/launch';

const store = launch(createDevice());

AppRegistry.registerComponent(name, () => () => <App store={store} />);
