import assert from 'node:assert/strict';
import { read } from '../project.mjs';

/** Keeps a stand-in from outliving a module or a method that its library has renamed or dropped. */
export function expectInSpec(spec, names) {
  const words = new Set(read(`node_modules/${spec}`).match(/\w+/g));
  for (const name of names) {
    assert.ok(words.has(name), `A stand-in has ${name}, but ${spec} does not`);
  }
}
