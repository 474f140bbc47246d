/** Compiles the audio library's engine with the stand-in speaker, once for each set of inputs. */
import { execFile, spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, renameSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { filesUnder, read } from '../project.mjs';

const OURS = 'scripts/native/engine/cpp';
const LIBRARY = 'node_modules/react-native-audio-api/common/cpp';
const REACT = 'node_modules/react-native/ReactCommon';
const CACHE = 'node_modules/.cache/audio-engine';

const UNITS = ['library', 'main'];
const COMPILE = [
  '-std=c++20',
  '-O1',
  '-w',
  '-ffunction-sections',
  '-fdata-sections',
  '-DRN_AUDIO_API_FFMPEG_DISABLED=1',
  ...[OURS, LIBRARY, REACT, `${REACT}/jsi`, `${REACT}/callinvoker`].map(
    folder => `-I${folder}`,
  ),
];
/** Dropping what is never called spares the other nodes, the decoders and JSI. */
const LINK = ['-pthread', '-Wl,--gc-sections'];

const gxx = args => promisify(execFile)('g++', args, { maxBuffer: 2 ** 26 });
const compilerVersion = () => spawnSync('g++', ['--version']).stdout;

/** The flags are GNU's. A Mac's `g++` is another compiler. */
export const hasCompiler = () =>
  process.platform === 'linux' && Boolean(compilerVersion());

function fingerprint() {
  const hash = createHash('sha256').update(compilerVersion());
  hash.update([...COMPILE, ...LINK].join(' '));
  [OURS, LIBRARY]
    .flatMap(folder => filesUnder(folder, /\.(cpp|h|hpp)$/).sort())
    .forEach(file => hash.update(read(file)));
  return hash.digest('hex').slice(0, 16);
}

/** @returns The program's path. */
export async function compileEngine(scratch) {
  const program = path.resolve(CACHE, fingerprint());
  if (!existsSync(program)) {
    const objectOf = unit => path.join(scratch, `${unit}.o`);
    await Promise.all(
      UNITS.map(unit =>
        gxx([...COMPILE, '-c', `${OURS}/${unit}.cpp`, '-o', objectOf(unit)]),
      ),
    );
    mkdirSync(CACHE, { recursive: true });
    // Renamed once whole, so that a link cut short is not taken for the program.
    await gxx([...UNITS.map(objectOf), ...LINK, '-o', `${program}.part`]);
    renameSync(`${program}.part`, program);
  }
  return program;
}
