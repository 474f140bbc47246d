import * as v from 'valibot';

/** @param {any} value */
export const isCount = value => Number.isSafeInteger(value) && value >= 0;

/**
 * A whole number from 0.
 * @type {v.GenericSchema<number>}
 */
export const CountSchema = v.custom(isCount);

/** @param {{min: number, max: number}} limits */
export const within = ({ min, max }) =>
  v.pipe(v.number(), v.minValue(min), v.maxValue(max));

/**
 * The name of a sound, a lesson, a direction or the like, known or not. These
 * key the tallies, so none may be a name that every object has.
 * @type {v.GenericSchema<string>}
 */
export const IdSchema = v.custom(
  id => typeof id === 'string' && !(id in Object.prototype),
);
