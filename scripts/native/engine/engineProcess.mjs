/** Runs the compiled engine, and speaks the lines that `cpp/main.cpp` reads and prints. */
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';

export const BLOCK_SAMPLES = 128;

export function startEngine(program, scratch) {
  const recording = path.join(scratch, 'recording');
  const child = spawn(program, [recording], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const ended = once(child, 'close');
  const lines = createInterface(child.stdout)[Symbol.asyncIterator]();
  // A crash is reported by the reply that never comes.
  child.stdin.on('error', () => {});
  let clips = 0;

  const call = (...words) => {
    child.stdin.write(`${words.join(' ')}\n`);
  };

  return {
    call,

    /** Puts samples where the engine can read them, and gives the word for that place. */
    share(samples) {
      const file = path.join(scratch, `clip-${++clips}`);
      writeFileSync(file, samples);
      return JSON.stringify(file);
    },

    /** Gives the words of each line printed since the last block. */
    async playBlock() {
      call('playBlock', 0);
      const replies = [];
      for (;;) {
        const { value: line, done } = await lines.next();
        assert.ok(!done, 'the engine crashed');
        if (line === 'played') {
          return replies;
        }
        replies.push(line.split(' '));
      }
    },

    kill: () => child.kill(),

    /** Ends the engine, and gives all that its speaker played. */
    async finish() {
      child.stdin.end();
      await ended;
      return new Float32Array(Uint8Array.from(readFileSync(recording)).buffer);
    },
  };
}
