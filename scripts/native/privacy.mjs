import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { expectEqual } from './expect.mjs';
import {
  STORAGE_BINARY,
  filesUnder,
  nativeLibraries,
  read,
  readPlist,
  xcodePhase,
} from './project.mjs';

const CATEGORY = 'NSPrivacyAccessedAPICategory';

/** The calls for which Apple requires a reason, whether or not a library declares one. */
const CALLS = {
  ActiveKeyboards: /activeInputModes/,
  DiskSpace:
    /\b_?f?statv?fs\b|NSFileSystem(Free)?Size|olume(Available|Total)Capacity/,
  FileTimestamp:
    /\b[fl]?stat\(|\b_[fl]?stat\b|NSFile(Creation|Modification)Date/,
  SystemBootTime: /mach_absolute_time|systemUptime/,
  UserDefaults: /UserDefaults/,
};

const reasons = manifest =>
  manifest.NSPrivacyAccessedAPITypes.flatMap(api =>
    api.NSPrivacyAccessedAPITypeReasons.map(
      reason => `${api.NSPrivacyAccessedAPIType} ${reason}`,
    ),
  );

export function checkPrivacy() {
  const manifest = readPlist('ios/EarTraining/PrivacyInfo.xcprivacy');
  assert.ok(
    xcodePhase('Resources').includes('PrivacyInfo.xcprivacy'),
    'PrivacyInfo.xcprivacy is not in the Xcode target',
  );
  expectEqual('NSPrivacyTracking', manifest.NSPrivacyTracking, false);
  expectEqual('Collected data', manifest.NSPrivacyCollectedDataTypes, []);

  const declared = reasons(manifest);
  const folders = nativeLibraries().map(library => library.folder);
  for (const folder of ['node_modules/react-native', ...folders]) {
    for (const file of filesUnder(folder, /\.xcprivacy$/)) {
      for (const reason of reasons(readPlist(file))) {
        assert.ok(declared.includes(reason), `${file} needs ${reason}`);
      }
    }
  }

  const code = folders
    .flatMap(folder => filesUnder(folder, /\.(c|cpp|h|hpp|m|mm|swift)$/))
    .filter(file => !/\/(android|windows)\//.test(file))
    .map(file => [file, read(file)]);
  code.push([STORAGE_BINARY, readFileSync(STORAGE_BINARY, 'latin1')]);
  for (const [category, call] of Object.entries(CALLS)) {
    if (!declared.some(reason => reason.startsWith(CATEGORY + category))) {
      const [caller] = code.find(([, text]) => call.test(text)) ?? [];
      assert.ok(!caller, `${caller} needs a reason for ${CATEGORY}${category}`);
    }
  }
  return `no tracking, no collected data and ${declared.length} required reasons`;
}
