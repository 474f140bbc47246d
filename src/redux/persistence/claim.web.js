let isClaimed = false;

/**
 * Resolves once no other tab has the app open, and holds the lock until this
 * one closes. It rejects if the browser refuses, as it does when site data is
 * blocked. Browsers offer locks only on HTTPS and localhost.
 * @returns {Promise<void>}
 */
export const claimStorage = () =>
  new Promise((resolve, reject) => {
    if (isClaimed || !window.isSecureContext) {
      return resolve();
    }
    navigator.locks
      .request('ear-training', () => {
        isClaimed = true;
        resolve();
        return new Promise(() => {});
      })
      .catch(reject);
  });
