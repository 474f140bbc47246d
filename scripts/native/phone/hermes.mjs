/** A JavaScript realm that has no more built-ins than the app's Hermes. */
import { atob, btoa } from 'node:buffer';
import { TextEncoder } from 'node:util';
import vm from 'node:vm';

/** Those that V8 has, in some Node that the project accepts. */
const NOT_IN_HERMES = [
  'Array.fromAsync',
  'Array.prototype.toSorted',
  'Atomics',
  'FinalizationRegistry',
  'Intl.DisplayNames',
  'Intl.ListFormat',
  'Intl.Locale',
  'Intl.PluralRules',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
  'Iterator',
  'Map.groupBy',
  'Object.groupBy',
  'SharedArrayBuffer',
  'WebAssembly',
];

/** The same questions on each run. */
function seededRandom(seed) {
  const modulus = 2 ** 31 - 1;
  return () => (seed = (seed * 48271) % modulus) / modulus;
}

/** @returns its global object. Node's own globals, such as `structuredClone` and `TextDecoder`, are not on it. */
export function createRealm(seed) {
  const realm = vm.createContext(vm.constants.DONT_CONTEXTIFY);
  for (const name of NOT_IN_HERMES) {
    vm.runInContext(`delete ${name}`, realm);
  }
  realm.Math.random = seededRandom(seed);
  // Hermes has these, and V8 leaves them to its host.
  Object.assign(realm, { atob, btoa, TextEncoder });
  realm.HermesInternal = { hasPromise: () => true };
  return realm;
}
