const POLL_MS = 100;
/** Android's context reads 'suspended' until its stream has started. */
const MAX_STARTING_POLLS = 20;

/**
 * Reports a context that stops running, for which the library has no event.
 * @param {{state: string}} context
 * @param {() => void} onStop Called once at most.
 * @returns {() => void} Ends the watch.
 */
export function watchOutput(context, onStop) {
  let patience = context.state === 'running' ? 0 : MAX_STARTING_POLLS;
  const timer = setInterval(() => {
    if (context.state === 'running') {
      patience = 0;
    } else if (--patience <= 0) {
      clearInterval(timer);
      onStop();
    }
  }, POLL_MS);
  return () => clearInterval(timer);
}
