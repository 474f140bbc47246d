import * as v from 'valibot';

/* eslint no-bitwise: ["error", {allow: [">>>"]}] */

const { prototype } = Object;
const { isArray } = Array;

/**
 * The shift spares all but a huge count a call, which is slow on Hermes.
 * @param {unknown} value
 * @returns {value is number}
 */
export const isCount = value =>
  typeof value === 'number' &&
  (value >>> 0 === value || (value > 0 && Number.isSafeInteger(value)));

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
 * @param {unknown} id
 * @returns {id is string}
 */
export const isId = id => typeof id === 'string' && !(id in prototype);

/** @type {v.GenericSchema<string>} */
export const IdSchema = v.custom(isId);

/**
 * A test for an object whose fields each pass theirs. Unlike `v.object` it
 * copies nothing, which counts for what is stored by the hundred.
 * @template Fields
 * @param {{[Name in keyof Fields]: (value: unknown) => value is Fields[Name]}} tests
 */
export function hasFields(tests) {
  const names = Object.keys(tests);
  /** @type {((value: unknown) => boolean)[]} */
  const inOrder = Object.values(tests);
  return /** @returns {fields is Fields} */ (/** @type {any} */ fields) => {
    if (typeof fields !== 'object' || fields === null) {
      return false;
    }
    for (let i = 0; i < names.length; i++) {
      if (!inOrder[i](fields[names[i]])) {
        return false;
      }
    }
    return true;
  };
}

/**
 * A test for an object keyed by ids, whose values all pass.
 * @template Value
 * @param {(value: unknown, id: string) => value is Value} test
 */
export const byId =
  test =>
  /** @returns {record is Record<string, Value>} */
  (/** @type {any} */ record) => {
    if (typeof record !== 'object' || record === null || isArray(record)) {
      return false;
    }
    for (const id in record) {
      // As `isId`, less a call for each of some 2,000 keys at launch.
      if (id in prototype || !test(record[id], id)) {
        return false;
      }
    }
    return true;
  };

/**
 * @template Value
 * @param {(value: unknown) => value is Value} test
 * @returns {v.GenericSchema<Value>}
 */
export const schemaOf = test => v.custom(test);

/** @param {unknown} value */
export const isBoolean = value => typeof value === 'boolean';

/**
 * @param {unknown} value
 * @returns {value is number}
 */
export const isShare = value =>
  typeof value === 'number' && value >= 0 && value <= 1;
