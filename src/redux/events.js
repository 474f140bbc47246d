import { createAction } from '@reduxjs/toolkit';

/** Events that several features hear. */

/** @typedef {import('./drill/session').Session} Session */
/**
 * @template Payload
 * @typedef {import('@reduxjs/toolkit').ActionCreatorWithPayload<Payload>} Event
 */

/** @type {Event<{session: Session, prompts: import('./exercises/notes').Prompt[]}>} */
export const sessionStarted = createAction('sessionStarted');

/**
 * `session` already holds `attempt`.
 * @type {Event<{session: Session, attempt: import('./drill/session').Attempt}>}
 */
export const roundAnswered = createAction('roundAnswered');

/** @type {Event<{session: Session}>} */
export const sessionAbandoned = createAction('sessionAbandoned');

/** @type {Event<{generation: number}>} */
export const progressReset = createAction('progressReset');
