/** @typedef {import('../shapes').Pool} Pool */
/** @typedef {import('../../music/passage').Passage} Passage */

/**
 * One kind of line to take down.
 * @typedef {object} LineForm
 * @property {(target: import('../shapes').Target, key: import('../../music/keys').Key, context: import('../shapes').Context) => Pick<import('../shapes').Question, 'passage' | 'parts' | 'range'>} draw One that holds the target.
 * @property {(answerIds: string[], question: import('../shapes').Question) => Passage['events']} instead Only the parts that differ change, so that they stand out.
 * @property {(pool: Pool) => import('../shapes').Fault | null} faultIn With none, every question can be asked.
 */

export {};
