import { useEffect } from 'react';
import { dismissTopDialog } from '../components/layout/openDialogs';

/** @typedef {import('./useBrowserHistory').Navigation} Navigation */

/**
 * Keeps one history entry for each screen above Home, all at the same address.
 * The screens lead: after Forward, a reload or a refused Back, the history is
 * moved to match them.
 * @param {Navigation} navigation
 */
function followScreens(navigation) {
  const { history } = window;
  const screenDepth = () => navigation.getRootState()?.index ?? 0;
  /** @type {number} */
  let depth = history.state?.depth ?? 0;
  let isMoving = false;
  history.replaceState({ depth }, '');

  function moveToScreen() {
    isMoving = screenDepth() !== depth;
    if (isMoving) {
      history.go(screenDepth() - depth);
    }
  }

  function catchUp() {
    if (!isMoving) {
      while (depth < screenDepth()) {
        history.pushState({ depth: ++depth }, '');
      }
      moveToScreen();
    }
  }

  /** @param {PopStateEvent} event */
  function onPopState({ state }) {
    const from = depth;
    // An entry with no state is new: a #fragment was typed into the address.
    depth = state?.depth ?? from + 1;
    history.replaceState({ depth }, '');
    if (isMoving) {
      isMoving = false;
      catchUp();
      return;
    }
    if (depth < from && !dismissTopDialog()) {
      for (let step = depth; step < from; step++) {
        navigation.goBack();
      }
    }
    // Not a new entry: Chrome's Back skips a page that adds one without a tap.
    moveToScreen();
  }

  catchUp();
  window.addEventListener('popstate', onPopState);
  const unsubscribe = navigation.addListener('state', catchUp);
  return () => {
    window.removeEventListener('popstate', onPopState);
    unsubscribe();
  };
}

/**
 * Makes the browser's Back do what Android's does.
 * @param {Navigation} navigation
 */
export function useBrowserHistory(navigation) {
  useEffect(() => followScreens(navigation), [navigation]);
}
