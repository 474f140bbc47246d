/** Runs each release bundle in Node, with only its native side stood in for. */
import assert from 'node:assert/strict';
import vm from 'node:vm';
import { makeBundle } from '../bundles.mjs';
import { expectEqual } from '../expect.mjs';
import { PLATFORMS, captures, read } from '../project.mjs';
import { createLearner } from './learner.mjs';
import { createPhone, launch } from './phone.mjs';
import { lessonsWalk } from './lessonsWalk.mjs';
import { singingWalk } from './singingWalk.mjs';
import { walk } from './walk.mjs';

const ROUTES = captures(read('src/navigation/routes.js'), /^ \* {3}(\w+):/gm);

/** React's stacks run to hundreds of lines. */
const firstLines = text => text.split('\n').slice(0, 8).join('\n');

async function checkPlatform(platform, scratch) {
  const file = makeBundle(platform, scratch);
  const bundle = new vm.Script(read(file), { filename: `${platform}.js` });
  const complaints = new Set();
  const complain = problem =>
    complaints.add(firstLines(String(problem?.stack ?? problem)));
  const visited = new Set();
  const newPhone = () => createPhone(platform, bundle, complain);

  async function open(phone) {
    const learner = createLearner(launch(phone), visited);
    await learner.wait();
    learner.isOn('Home');
    return learner;
  }

  process.on('unhandledRejection', complain);
  await walk(newPhone, open).catch(complain);
  // Before any singing, so that every screen has been seen to leave the microphone alone.
  const unvisited = ROUTES.filter(route => !visited.has(route));
  await lessonsWalk(newPhone, open).catch(complain);
  await singingWalk(newPhone, open).catch(complain);
  process.off('unhandledRejection', complain);

  // All of them in order, since the first is usually the cause of the rest.
  assert.ok(
    complaints.size === 0,
    `On ${platform}:\n${[...complaints].join('\n')}`,
  );
  assert.ok(ROUTES.includes('Home'), 'The routes could not be read');
  expectEqual(`Screens not visited on ${platform}`, unvisited, []);
}

export async function checkPhone(scratch) {
  for (const platform of PLATFORMS) {
    await checkPlatform(platform, scratch);
  }
  return `both bundles pass a lesson by ear, show ${ROUTES.length} screens, draw a staff, buy Premium, relaunch and restore a backup, with the microphone untouched, and then tap, read and take down a rhythm, answer a tune and a bass line, and sing through its mishaps, with nothing logged`;
}
