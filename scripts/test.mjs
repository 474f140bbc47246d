import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** `npm test`: runs every check at once, and fails if any does. Arguments go to Jest. */

// React makes many short-lived objects, and Node's small nursery spends a sixth of the time on them.
const NURSERY = ['--min-semi-space-size=32', '--max-semi-space-size=64'];

const npmRun = script => [process.env.npm_execpath, 'run', '-s', script];

const CHECKS = {
  lint: npmRun('lint'),
  types: npmRun('types'),
  Jest: [...NURSERY, 'node_modules/jest/bin/jest.js', ...process.argv.slice(2)],
};

const failures = await Promise.all(
  Object.entries(CHECKS).map(async ([name, args]) => {
    const check = spawn(process.execPath, args, { stdio: 'inherit' });
    const [code] = await once(check, 'exit');
    return code === 0 ? [] : name;
  }),
);

if (failures.flat().length > 0) {
  console.error(`\nFailed: ${failures.flat().join(', ')}`);
  process.exitCode = 1;
}
