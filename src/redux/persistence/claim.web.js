/** @type {Promise<void> | undefined} */
let claimed;

/**
 * Resolves once no other tab has the app open, and holds the lock until this
 * one closes. Browsers offer locks only on HTTPS and localhost.
 */
export const claimStorage = () =>
  (claimed ??= new Promise(resolve => {
    if (!window.isSecureContext) {
      return resolve();
    }
    navigator.locks.request('ear-training', () => {
      resolve();
      return new Promise(() => {});
    });
  }));
