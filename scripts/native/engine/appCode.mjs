/** Bundles the app's playback with the audio library's JavaScript, to be loaded anew for each scene. */
import path from 'node:path';
import { compileFunction } from 'node:vm';
import { build } from 'vite';

const here = file => path.resolve('scripts/native/engine', file);
const LIBRARY = path.resolve('node_modules/react-native-audio-api');

/** The audio session and focus are the system's, and change no sample. */
const SESSION = {
  install() {},
  setAudioSessionOptions() {},
  observeAudioInterruptions() {},
  async setAudioSessionActivity() {},
  getDevicePreferredSampleRate: () => 48000,
};

function requireOnPhone(name) {
  if (name !== 'react-native') {
    throw new Error(`${name} is not installed`);
  }
  return { TurboModuleRegistry: { get: () => SESSION } };
}

/** @returns A function that loads `appParts.mjs` with a phone's globals and timers. */
export async function bundleApp() {
  const [{ output }] = await build({
    configFile: false,
    logLevel: 'error',
    resolve: {
      alias: [
        { find: /^react-native-audio-api$/, replacement: here('audioApi.mjs') },
        { find: 'react-native-audio-api', replacement: LIBRARY },
      ],
    },
    build: {
      write: false,
      minify: false,
      lib: { entry: here('appParts.mjs'), formats: ['cjs'] },
      rolldownOptions: { external: ['react-native', /^react-native-worklets/] },
    },
  });

  return function loadApp(globals, clock) {
    const scope = {
      exports: {},
      require: requireOnPhone,
      globalThis: globals,
      setTimeout: clock.setTimeout,
      clearTimeout: clock.clearTimeout,
      setInterval: clock.setInterval,
      clearInterval: clock.clearInterval,
    };
    const run = compileFunction(output[0].code, Object.keys(scope));
    run(...Object.values(scope));
    return scope.exports;
  };
}
