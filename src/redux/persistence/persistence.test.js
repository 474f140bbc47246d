import { configureStore } from '@reduxjs/toolkit';
import { createFakeStorage } from '../../../testing/fakeStorage';
import { createPersistence } from './persistence';

test('a write holds the whole state as it is then, whatever was written before', async () => {
  const storage = createFakeStorage();
  const persistence = createPersistence(storage, () => store);
  const counting = (state = {}, { type }) =>
    type === 'counted' ? { ...state, count: state.count + 1 } : state;
  const store = configureStore({
    reducer: { kept: persistence.keep('kept', counting) },
    middleware: () => [persistence.saveAtOnce],
  });
  const inner = { word: 'old' };
  await persistence.start({ kept: { count: 0, inner } }, []);
  store.dispatch({ type: 'counted' });
  inner.word = 'new';
  store.dispatch({ type: 'counted' });
  await persistence.flush();
  expect(storage.read('kept')).toMatchObject({
    count: 2,
    inner: { word: 'new' },
  });
});
