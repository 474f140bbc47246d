/**
 * Resolves once this copy of the app is the only one using storage. A phone
 * runs only one.
 * @returns {Promise<void>}
 */
export const claimStorage = () => Promise.resolve();
