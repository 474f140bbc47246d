/** Renders both phones' icons and launch marks from web/icon.svg. */
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { launchOptions } from '../e2e/chromium.mjs';
import { BITMAPS, ICON, VECTORS, vectorDrawable } from './native/artwork.mjs';
import { read } from './native/project.mjs';

/** A launcher icon of 48 dp leaves 2 dp clear on each side. */
const LAUNCHER_MARGIN = `svg { scale: ${44 / 48} }`;

const STYLES = {
  square: () => 'rect { rx: 0 }',
  rounded: () => LAUNCHER_MARGIN,
  circle: () => `${LAUNCHER_MARGIN} rect { rx: 50% }`,
  mark: color =>
    `rect { display: none } g { stroke: ${color} } svg > path { fill: ${color} }`,
};

function write(file, content) {
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, content);
  console.log(file);
}

const browser = await chromium.launch(launchOptions());
try {
  const page = await browser.newPage();
  for (const { file, size, shape, color } of BITMAPS) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<style>body { margin: 0 } svg { display: block } ${STYLES[shape](color)}</style>${read(ICON)}`,
    );
    write(file, await page.screenshot({ omitBackground: shape !== 'square' }));
  }
} finally {
  await browser.close();
}
VECTORS.forEach(vector => write(vector.file, vectorDrawable(vector)));
