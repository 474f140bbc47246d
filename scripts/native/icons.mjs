import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { BITMAPS, VECTORS, vectorDrawable } from './artwork.mjs';
import { expectEqual } from './expect.mjs';
import {
  ASSETS,
  RES,
  androidApplication,
  read,
  readJson,
  readXml,
  xcodeSetting,
} from './project.mjs';

const PNG_COLOR_TYPES = { 2: 'RGB', 6: 'RGBA' };

function describePng(file) {
  const png = readFileSync(file);
  return `${png.readUInt32BE(16)}x${png.readUInt32BE(20)} ${PNG_COLOR_TYPES[png[25]]}`;
}

function checkPictures() {
  for (const { file, size, shape } of BITMAPS) {
    // The App Store refuses an icon with an alpha channel.
    const channels = shape === 'square' ? 'RGB' : 'RGBA';
    expectEqual(file, describePng(file), `${size}x${size} ${channels}`);
  }
  for (const vector of VECTORS) {
    assert.ok(
      read(vector.file) === vectorDrawable(vector),
      `${vector.file} is out of date: run node scripts/icons.mjs`,
    );
  }
}

function checkAssetCatalog() {
  expectEqual(
    'The icon set',
    xcodeSetting('ASSETCATALOG_COMPILER_APPICON_NAME'),
    ['AppIcon'],
  );
  for (const set of ['AppIcon.appiconset', 'LaunchMark.imageset']) {
    const folder = `${ASSETS}/${set}`;
    const { images } = readJson(`${folder}/Contents.json`);
    expectEqual(
      `The pictures of ${set}`,
      images.map(image => `${folder}/${image.filename}`).sort(),
      BITMAPS.map(bitmap => bitmap.file)
        .filter(file => file.startsWith(folder))
        .sort(),
    );
  }
}

function checkAdaptiveIcons() {
  for (const [attribute, name] of [
    ['android:icon', 'ic_launcher'],
    ['android:roundIcon', 'ic_launcher_round'],
  ]) {
    expectEqual(attribute, androidApplication()[attribute], `@mipmap/${name}`);
    const file = `${RES}/mipmap-anydpi-v26/${name}.xml`;
    const [icon] = readXml(file)['adaptive-icon'];
    for (const [layer, drawable] of Object.entries({
      background: '@color/icon_background',
      foreground: '@drawable/ic_launcher_foreground',
      monochrome: '@drawable/ic_launcher_foreground',
    })) {
      expectEqual(
        `The ${layer} layer of ${name}`,
        icon[layer]?.[0]['android:drawable'],
        drawable,
      );
    }
  }
}

export function checkIcons() {
  checkPictures();
  checkAssetCatalog();
  checkAdaptiveIcons();
  return `${BITMAPS.length} bitmaps and ${VECTORS.length} vectors`;
}
