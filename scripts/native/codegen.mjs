import assert from 'node:assert/strict';
import path from 'node:path';
import {
  PLATFORMS,
  filesUnder,
  nativeLibraries,
  readJson,
  run,
} from './project.mjs';

function generate(platform, scratch) {
  const output = path.join(scratch, platform);
  try {
    run(
      process.execPath,
      [
        'node_modules/react-native/scripts/generate-codegen-artifacts.js',
        '--path=.',
        `--targetPlatform=${platform}`,
        `--outputPath=${output}`,
        // Otherwise React Native's own specs are written into node_modules.
        '--forceOutputPath',
      ],
      // Codegen never removes its temporary folders.
      { env: { ...process.env, TMPDIR: scratch, TEMP: scratch } },
    );
  } catch (error) {
    // It reports its errors on standard output.
    assert.fail(`${error.message}\n${error.stdout}`);
  }
  return filesUnder(output, /\.h$/);
}

export function checkCodegen(scratch) {
  const specs = nativeLibraries().flatMap(
    ({ folder }) =>
      readJson(`${folder}/package.json`).codegenConfig?.name ?? [],
  );
  for (const platform of PLATFORMS) {
    const headers = generate(platform, scratch);
    for (const spec of specs) {
      assert.ok(
        headers.some(
          file => file.includes(`/${spec}/`) || file.endsWith(`/${spec}.h`),
        ),
        `Codegen wrote no header for ${spec} on ${platform}`,
      );
    }
  }
  return `${specs.length} libraries' specs generate on both platforms`;
}
