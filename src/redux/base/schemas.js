import * as v from 'valibot';

const LONGEST_ID = 200;

/**
 * @param {any} value
 * @returns {value is number}
 */
export const isCount = value => Number.isSafeInteger(value) && value >= 0;

/**
 * A whole number from 0.
 * @type {v.GenericSchema<number>}
 */
export const CountSchema = v.custom(isCount);

/** @param {{min: number, max: number}} limits */
export const within = ({ min, max }) =>
  v.pipe(v.number(), v.minValue(min), v.maxValue(max));

export const ShareSchema = within({ min: 0, max: 1 });

/**
 * The name of a sound, a lesson, a direction or the like, known or not. These
 * key the tallies, so none may be a name that every object has.
 * @param {unknown} id
 * @returns {id is string}
 */
export const isId = id =>
  typeof id === 'string' &&
  id.length <= LONGEST_ID &&
  !(id in Object.prototype);

/** @type {v.GenericSchema<string>} */
export const IdSchema = v.custom(isId);

/**
 * `v.record`, which alone would take a list for an object.
 * @template {v.GenericSchema} Value
 * @param {v.GenericSchema<string>} key
 * @param {Value} value
 */
export const recordOf = (key, value) =>
  v.pipe(
    v.unknown(),
    v.check(input => !Array.isArray(input)),
    v.record(key, value),
  );

/**
 * @template {v.GenericSchema} Value
 * @param {Value} value
 */
export const byId = value => recordOf(IdSchema, value);

/**
 * An object whose fields each pass their test. Unlike `v.object` it copies
 * nothing, which keeps a backup's answers within its time limits.
 * @template Fields
 * @param {{[Name in keyof Fields]: (value: unknown) => value is Fields[Name]}} tests
 * @returns {v.GenericSchema<Fields>}
 */
export function quickObject(tests) {
  const names = /** @type {(keyof Fields)[]} */ (Object.keys(tests));
  return v.custom((/** @type {any} */ fields) =>
    names.every(name => tests[name](fields?.[name])),
  );
}
