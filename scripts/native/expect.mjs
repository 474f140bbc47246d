import assert from 'node:assert/strict';
import { inspect, isDeepStrictEqual } from 'node:util';
import { readCode } from './project.mjs';

/** Unlike `assert.deepEqual` with a message, this shows both values. */
export const expectEqual = (what, actual, expected) =>
  assert.ok(
    isDeepStrictEqual(actual, expected),
    `${what}: expected ${inspect(expected)}, found ${inspect(actual)}`,
  );

export const expectCode = (file, text) =>
  assert.ok(readCode(file).includes(text), `${file} lacks: ${text}`);
