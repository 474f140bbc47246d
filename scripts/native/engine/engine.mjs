/** Plays the app's own calls on the audio library's C++ engine, and holds the sound to its bounds. */
import assert from 'node:assert/strict';
import { bundleApp } from './appCode.mjs';
import { compileEngine, hasCompiler } from './compile.mjs';
import { startEngine } from './engineProcess.mjs';
import { CUTS, expectNoLeak } from './leaks.mjs';
import { measure } from './measure.mjs';
import { createPhone } from './phone.mjs';
import { SCENES } from './scenes.mjs';

/** The most that each figure of `measure` may be. */
const BOUNDS = {
  pitch: { most: 1, unit: 'cent' },
  delay: { most: 10, unit: 'ms' },
  onset: { most: 1, unit: 'sample' },
  click: { most: -55, unit: 'dB' },
  peak: { most: -1, unit: 'dBFS' },
  rest: { most: -55, unit: 'dB' },
  stray: { most: -55, unit: 'dB' },
};
const FIGURES = Object.keys(BOUNDS);

const show = (figure, value) =>
  value === -Infinity
    ? `${figure} silent`
    : `${figure} ${Number(value.toFixed(2))} ${BOUNDS[figure].unit}`;

function expectWithinBounds(figures) {
  // Written so that a figure which is not a number fails too.
  const faults = FIGURES.filter(
    figure => !(figures[figure] <= BOUNDS[figure].most),
  ).map(
    figure =>
      `${show(figure, figures[figure])} (${BOUNDS[figure].most} at most)`,
  );
  assert.ok(faults.length === 0, faults.join(', '));
}

export async function checkEngine(scratch) {
  if (!hasCompiler()) {
    const reason = 'it needs g++ on Linux, so no sound was checked';
    assert.ok(!process.env.CI, reason);
    return { skipped: reason };
  }
  const program = await compileEngine(scratch);
  const loadApp = await bundleApp();
  const { TIMBRES } = loadApp({}, {});

  async function onNewPhone(name, timbre, check) {
    const engine = startEngine(program, scratch);
    try {
      return await check(createPhone(engine, loadApp, timbre), engine);
    } catch (error) {
      throw new Error(`${name}, ${timbre}: ${error.message}`);
    } finally {
      engine.kill();
    }
  }

  const play = (scene, timbre) =>
    onNewPhone(scene.name, timbre, async (phone, engine) => {
      await scene.act(phone);
      const sound = await phone.hearOut();
      const figures = measure(await engine.finish(), sound, scene);
      expectWithinBounds(figures);
      return figures;
    });

  let notesFreed = 0;
  for (const [name, cut] of Object.entries(CUTS)) {
    notesFreed += await onNewPhone(`cut short by ${name}`, TIMBRES[0], phone =>
      expectNoLeak(phone, cut),
    );
  }

  const results = [];
  for (const scene of SCENES) {
    for (const timbre of TIMBRES) {
      results.push(await play(scene, timbre));
    }
  }
  const worst = FIGURES.map(figure =>
    show(figure, Math.max(...results.map(figures => figures[figure]))),
  );
  return `${SCENES.length} scenes on ${TIMBRES.length} instruments, at worst ${worst.join(', ')}; all ${notesFreed} notes freed after sounds were cut short`;
}
