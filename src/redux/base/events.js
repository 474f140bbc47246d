import { createAction } from '@reduxjs/toolkit';

/** Events that several features hear. */

/**
 * @template Payload
 * @typedef {import('@reduxjs/toolkit').ActionCreatorWithPayload<Payload>} Event
 */

/**
 * @type {Event<{
 *   plan: import('../drill/pickers/pickers').Plan,
 *   opening: import('../sessions/session').Opening,
 *   lessonsBefore: import('../progress/tally').Progress['lessons'],
 *   first: import('../drill/drillSlice').Round,
 *   isMeeting: boolean,
 * }>}
 */
export const sessionStarted = createAction('sessionStarted');

/**
 * One attempt for each part of the round, in the session that `opening` began.
 * @type {Event<{
 *   opening: import('../sessions/session').Opening,
 *   attempts: import('../sessions/session').Attempt[],
 *   response: unknown,
 * }>}
 */
export const roundAnswered = createAction('roundAnswered');

/** @type {Event<{at: string}>} */
export const sessionAbandoned = createAction('sessionAbandoned');

/** @type {Event<{generation: number}>} */
export const progressReset = createAction('progressReset');

/**
 * Its settings are null where the device keeps its own.
 * @type {Event<{
 *   progress: import('../progress/tally').Progress,
 *   presets: import('../presets/presetsSlice').Presets['list'],
 *   settings: import('../settings/settingsSlice').Settings | null,
 * }>}
 */
export const backupMerged = createAction('backupMerged');
