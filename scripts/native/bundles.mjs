import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import path from 'node:path';
import { expectEqual } from './expect.mjs';
import { PLATFORMS, reactNative, read, readJson, run } from './project.mjs';

const HERMESC = path.join(
  'node_modules/hermes-compiler/hermesc',
  {
    linux: 'linux64-bin/hermesc',
    darwin: 'osx-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
  }[process.platform],
);
const TEST_STORE_WORDS = 'charges nothing';

function checkContents(platform, code, sources) {
  const matching = pattern => sources.filter(source => pattern.test(source));
  expectEqual(
    `Browser code in the ${platform} bundle`,
    matching(/react-native-web|react-dom|\.web\.\w+$/),
    [],
  );
  // The browser's test store gives Premium away.
  expectEqual(
    `Test store files in the ${platform} bundle`,
    matching(/testShop/i),
    [],
  );
  assert.ok(
    !code.includes(TEST_STORE_WORDS),
    `The ${platform} bundle has the test store's words "${TEST_STORE_WORDS}"`,
  );
  assert.ok(
    matching(/node_modules[\\/]react-native-iap[\\/]/).length > 0,
    `react-native-iap is not in the ${platform} bundle`,
  );
}

/** Makes a release bundle, with its source map beside it, and gives its path. */
export function makeBundle(platform, scratch) {
  const bundle = path.join(scratch, `${platform}.js`);
  reactNative(
    'bundle',
    '--entry-file=index.js',
    '--dev=false',
    `--assets-dest=${scratch}`,
    '--minify=false',
    `--platform=${platform}`,
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
  );
  return bundle;
}

function checkBundle(platform, scratch) {
  const bundle = makeBundle(platform, scratch);
  const bytecode = `${bundle}.hbc`;
  checkContents(platform, read(bundle), readJson(`${bundle}.map`).sources);
  run(HERMESC, ['-O', '-w', '-emit-binary', '-out', bytecode, bundle]);
  return `${platform} ${Math.round(statSync(bytecode).size / 1024)} KB`;
}

export function checkBundles(scratch) {
  const sizes = PLATFORMS.map(platform => checkBundle(platform, scratch));
  return `${sizes.join(' and ')} of Hermes bytecode, with no browser code or test store`;
}
