import { beats } from './beats';
import { choice } from './choice';
import { slots } from './slots';
import { taps } from './taps';
import { voice } from './voice';

/** @typedef {import('../../../redux/exercises/shapes').Question} Question */

/**
 * One way of answering. Whichever of its parts has the response gives it to `answerRound`.
 * @typedef {object} Input
 * @property {import('react').ComponentType<{question: Question}>} Ask On the stage, until the result takes its place.
 * @property {import('react').ComponentType<ControlsProps>} Controls Under the stage, where they stay through the result.
 * @property {import('react').ComponentType} [Submit] In the place of Next, until the result.
 */

/**
 * @typedef {object} ControlsProps
 * @property {Question} question
 * @property {import('../../../redux/sessions/session').Attempt[] | null} result
 * @property {boolean} isOpen Whether a response is taken now.
 */

/** @type {Record<Question['input']['kind'], Input>} */
export const INPUTS = { choice, slots, beats, voice, taps };
