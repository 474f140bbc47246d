/**
 * @typedef {'empty' | 'cut' | 'foreign' | 'newer' | 'tooLarge' | 'damaged' | 'twoBackups'
 *   | 'unopened' | 'noSpace' | 'unsaved' | 'unmerged' | 'changed' | 'cancelled'} Reason
 */

/** Why a save or a restore stopped, with nothing changed. */
export class BackupProblem extends Error {
  /** @param {Reason} reason */
  constructor(reason) {
    super(reason);
    this.reason = reason;
  }
}

/**
 * @param {unknown} error
 * @param {Reason} otherwise For an error of the device's.
 */
export const reasonOf = (error, otherwise) =>
  error instanceof BackupProblem ? error.reason : otherwise;
