import assert from 'node:assert/strict';
import { PLATFORMS, nativeLibraries, reactNative } from './project.mjs';

export function checkAutolinking() {
  const libraries = nativeLibraries();
  const linked = JSON.parse(reactNative('config')).dependencies;
  for (const { name } of libraries) {
    for (const platform of PLATFORMS) {
      assert.ok(
        linked[name]?.platforms[platform],
        `${name} is not autolinked on ${platform}`,
      );
    }
  }
  return `${libraries.length} libraries link on both platforms`;
}
