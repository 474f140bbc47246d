import { useEffect, useEffectEvent } from 'react';

/** @type {Set<() => void>} In the order that they opened. */
const dismissers = new Set();

/** Dismisses the topmost dialog. Android's Back does that itself, and a browser's does not. */
export function dismissTopDialog() {
  const dismiss = [...dismissers].at(-1);
  dismiss?.();
  return dismiss !== undefined;
}

/** @param {() => void} onDismiss */
export function useOpenDialog(onDismiss) {
  const dismissNow = useEffectEvent(onDismiss);
  useEffect(() => {
    const dismiss = () => dismissNow();
    dismissers.add(dismiss);
    return () => {
      dismissers.delete(dismiss);
    };
  }, []);
}
