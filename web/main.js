import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { createDevice } from '../src/redux/device';
import { launch } from '../src/redux/launch';

const store = launch(createDevice());

const root = /** @type {HTMLElement} */ (document.getElementById('root'));

createRoot(root).render(<App store={store} />);
