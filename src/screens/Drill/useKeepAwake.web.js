import { useEffect } from 'react';

/** The phones' library does nothing in a browser. */
export function useKeepAwake() {
  useEffect(() => {
    /** @type {Promise<WakeLockSentinel | void> | undefined} */
    let lock;
    const release = () => lock?.then(held => held?.release());

    // The browser drops the lock when the tab is hidden.
    function takeIfVisible() {
      release();
      if (document.visibilityState === 'visible') {
        // Absent over plain HTTP, and refused on a low battery. The drill goes on without.
        lock = navigator.wakeLock?.request('screen').catch(() => {});
      }
    }

    takeIfVisible();
    document.addEventListener('visibilitychange', takeIfVisible);
    return () => {
      document.removeEventListener('visibilitychange', takeIfVisible);
      release();
    };
  }, []);
}
