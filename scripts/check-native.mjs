/** Checks what can be checked of the phone builds with no SDK. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  existsSync,
  mkdtempSync,
  readFileSync,
  readdirSync,
  rmSync,
  statSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const HERMESC = path.join(
  'node_modules/hermes-compiler/hermesc',
  {
    linux: 'linux64-bin/hermesc',
    darwin: 'osx-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
  }[process.platform],
);

const run = (command, ...args) =>
  execFileSync(command, args, { encoding: 'utf8', maxBuffer: 2 ** 26 });
const reactNative = (...args) =>
  run(process.execPath, 'node_modules/react-native/cli.js', ...args);
const readJson = file => JSON.parse(readFileSync(file, 'utf8'));

function checkBundle(platform, folder) {
  const bundle = path.join(folder, `${platform}.js`);
  const map = `${bundle}.map`;
  const bytecode = `${bundle}.hbc`;
  reactNative(
    'bundle',
    '--entry-file=index.js',
    '--dev=false',
    `--assets-dest=${folder}`,
    '--minify=false',
    `--platform=${platform}`,
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${map}`,
  );
  const browserOnly = readJson(map).sources.filter(source =>
    /react-native-web|react-dom|\.web\.\w+$/.test(source),
  );
  assert.deepEqual(browserOnly, [], `Browser code in the ${platform} bundle`);
  run(HERMESC, '-O', '-w', '-emit-binary', '-out', bytecode, bundle);
  const kilobytes = Math.round(statSync(bytecode).size / 1024);
  console.log(
    `${platform}: release bundle compiled to ${kilobytes} KB of Hermes bytecode`,
  );
}

function checkAutolinking() {
  const hasNativeCode = name => {
    const folder = path.join('node_modules', name);
    return (
      existsSync(path.join(folder, 'android')) ||
      readdirSync(folder).some(file => file.endsWith('.podspec'))
    );
  };
  const libraries = Object.keys(readJson('package.json').dependencies).filter(
    name => name !== 'react-native' && hasNativeCode(name),
  );
  const linked = JSON.parse(reactNative('config')).dependencies;
  for (const name of libraries) {
    for (const platform of PLATFORMS) {
      assert.ok(
        linked[name]?.platforms[platform],
        `${name} is not autolinked on ${platform}`,
      );
    }
    console.log(`autolinked on both platforms: ${name}`);
  }
}

const folder = mkdtempSync(path.join(tmpdir(), 'ear-training-'));
try {
  PLATFORMS.forEach(platform => checkBundle(platform, folder));
  checkAutolinking();
} finally {
  rmSync(folder, { recursive: true });
}
