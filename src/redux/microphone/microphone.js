import { createInput } from './input';
import { watchInput } from './watchInput';

/** @typedef {import('./capture').Fault} Fault */
/** @typedef {import('./capture').Listeners} Listeners */
/** @typedef {ReturnType<typeof createMicrophone>} Microphone */

/**
 * The device's sound input. One listener at a time, and the latest request wins.
 * @param {import('../playback/audio').Audio} audio
 */
export function createMicrophone(audio) {
  const input = createInput(audio);
  /**
   * @type {{
   *   capture: import('./capture').Capture,
   *   watch: ReturnType<typeof watchInput>,
   *   fail: (fault: Fault) => void,
   *   isOpen: boolean,
   * } | undefined}
   */
  let current;

  /** Safe at any time. No callback comes after it. */
  function close() {
    const closing = current;
    current = undefined;
    closing?.watch.stop();
    closing?.capture.stop();
  }

  return {
    /** Whether the learner has agreed. It never asks. */
    isAllowed: input.isAllowed,

    /** Puts the system's question, and leaves the microphone closed. */
    ask: input.ask,

    close,

    /**
     * Call it in silence, since iOS restarts the engine that plays.
     * `onFault` comes once at most, after 'open', with the microphone already closed.
     * @param {Listeners} listeners
     * @returns {Promise<'open' | 'superseded' | Fault>}
     */
    async open({ onSamples, onFault }) {
      close();
      /** @type {Fault | undefined} */
      let faultWhileOpening;
      const isLive = () => current === opened && opened.isOpen;

      /** @param {Fault} fault */
      function fail(fault) {
        if (isLive()) {
          close();
          onFault(fault);
        } else {
          faultWhileOpening ??= fault;
        }
      }

      const watch = watchInput(() => fail('silent'));
      const capture = input.capture({
        onFault: fail,
        onSamples(samples) {
          if (isLive()) {
            watch.hear(samples);
          }
          if (isLive()) {
            onSamples(samples);
          }
        },
      });
      const opened = { capture, watch, fail, isOpen: false };
      current = opened;

      const fault = (await capture.start()) ?? faultWhileOpening;
      if (current !== opened) {
        return 'superseded';
      }
      if (fault) {
        close();
        return fault;
      }
      opened.isOpen = true;
      watch.start();
      return 'open';
    },

    /** Call it in silence before each answer. A failure goes to `onFault`. */
    async renew() {
      const opened = current;
      if (opened?.isOpen && opened.capture.restart) {
        opened.watch.start();
        const fault = await opened.capture.restart();
        if (fault) {
          opened.fail(fault);
        }
      }
    },
  };
}
