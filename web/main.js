import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { createDevice } from '../src/redux/app/device';
import { testShop } from '../src/redux/entitlement/iap.web';
import { launch } from '../src/redux/app/launch';
import { TestShopSheet } from '../src/screens/Paywall/TestShopSheet';

// For scripting the store from the console, and from the browser tests.
Object.assign(window, { testStore: testShop });

const store = launch(createDevice());

const root = /** @type {HTMLElement} */ (document.getElementById('root'));

createRoot(root).render(
  <App store={store}>
    <TestShopSheet testShop={testShop} />
  </App>,
);
