/** Virtual time for one run of the app: its timers, its frames and its Date. */
import { setImmediate as afterMicrotasks } from 'node:timers/promises';

const FRAME_MS = 16;

/** @param clock `{now}`, which outlives the run. */
export function createTimers(clock) {
  const pending = new Map();
  const startedAt = clock.now;
  const uptime = () => clock.now - startedAt;
  let lastId = 0;

  function schedule(task, ms, repeats = false) {
    // At least 1 ms, so that a timer which sets itself again lets time pass.
    const delay = Math.max(1, Math.ceil(ms) || 0);
    pending.set(++lastId, { task, delay, repeats, due: clock.now + delay });
    return lastId;
  }

  function cancel(id) {
    pending.delete(id);
  }

  const nextDueBy = time =>
    [...pending]
      .filter(([, timer]) => timer.due <= time)
      .sort(([, a], [, b]) => a.due - b.due)[0];

  return {
    schedule,
    cancel,
    uptime,

    /** Makes a native method that works on another thread, and answers with a promise. */
    deferred:
      work =>
      (...args) =>
        new Promise(resolve => schedule(resolve, 1)).then(() => work(...args)),

    /** Runs all that falls due, in order, each with its microtasks. */
    async advance(ms) {
      const end = clock.now + ms;
      await afterMicrotasks();
      for (let next; (next = nextDueBy(end));) {
        const [id, timer] = next;
        clock.now = timer.due;
        timer.due += timer.delay;
        if (!timer.repeats) {
          cancel(id);
        }
        timer.task();
        await afterMicrotasks();
      }
      clock.now = end;
    },

    installIn(realm) {
      realm.Date.now = () => clock.now;
      Object.assign(realm, {
        Date: new Proxy(realm.Date, {
          construct: (RealDate, args, subclass) =>
            Reflect.construct(
              RealDate,
              args.length > 0 ? args : [clock.now],
              subclass,
            ),
        }),
        nativePerformanceNow: uptime,
        setTimeout: (task, ms, ...args) => schedule(() => task(...args), ms),
        setInterval: (task, ms, ...args) =>
          schedule(() => task(...args), ms, true),
        requestAnimationFrame: task => schedule(() => task(uptime()), FRAME_MS),
        clearTimeout: cancel,
        clearInterval: cancel,
        cancelAnimationFrame: cancel,
      });
    },
  };
}
