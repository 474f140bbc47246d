import * as v from 'valibot';

/** @param {any} value */
export const isCount = value => Number.isSafeInteger(value) && value >= 0;

/**
 * A whole number from 0.
 * @type {v.GenericSchema<number>}
 */
export const CountSchema = v.custom(isCount);
