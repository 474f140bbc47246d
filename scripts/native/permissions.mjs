import assert from 'node:assert/strict';
import { expectEqual } from './expect.mjs';
import {
  INFO_PLIST,
  MANIFEST,
  filesUnder,
  nativeLibraries,
  readPlist,
  readXml,
} from './project.mjs';

const BILLING = 'com.android.vending.BILLING';
const INTERNET = 'android.permission.INTERNET';
const NETWORK_STATE = 'android.permission.ACCESS_NETWORK_STATE';
const RECORD_AUDIO = 'android.permission.RECORD_AUDIO';

/** Asked for by OpenIAP and Play Billing, which Gradle fetches and so cannot be read here. */
const FROM_MAVEN = [BILLING, INTERNET, NETWORK_STATE];

/** As Android's manifest merger does it: a later manifest outranks an earlier one. */
function merge(manifests) {
  const permissions = new Set(FROM_MAVEN);
  for (const file of manifests) {
    for (const entry of readXml(file).manifest[0]['uses-permission'] ?? []) {
      if (entry['tools:node'] === 'remove') {
        permissions.delete(entry['android:name']);
      } else {
        permissions.add(entry['android:name']);
      }
    }
  }
  return [...permissions].sort();
}

function checkAndroid() {
  const shared = [
    'node_modules/react-native/ReactAndroid/src/main/AndroidManifest.xml',
    ...nativeLibraries().flatMap(({ folder }) =>
      filesUnder(`${folder}/android`, /\/main\/AndroidManifest\w*\.xml$/),
    ),
    MANIFEST,
  ];
  expectEqual(
    "Android's release permissions",
    merge([...shared, 'android/app/src/release/AndroidManifest.xml']),
    [NETWORK_STATE, RECORD_AUDIO, BILLING],
  );
  expectEqual("Android's debug permissions", merge(shared), [
    NETWORK_STATE,
    INTERNET,
    RECORD_AUDIO,
    BILLING,
  ]);
  // Otherwise RECORD_AUDIO hides the app from devices with no microphone.
  expectEqual(
    "Android's features, and whether each is required",
    (readXml(MANIFEST).manifest[0]['uses-feature'] ?? []).map(entry => [
      entry['android:name'],
      entry['android:required'],
    ]),
    [['android.hardware.microphone', 'false']],
  );
}

function checkIos() {
  const info = readPlist(INFO_PLIST);
  expectEqual(
    "Info.plist's requests",
    Object.keys(info).filter(key =>
      /UsageDescription$|^UIBackgroundModes$|^UIFileSharingEnabled$/.test(key),
    ),
    ['NSMicrophoneUsageDescription'],
  );
  assert.match(
    info.NSMicrophoneUsageDescription,
    /\bsing/,
    'NSMicrophoneUsageDescription does not say what the microphone is for',
  );
  expectEqual('App Transport Security', info.NSAppTransportSecurity, {
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
  expectEqual(
    'ITSAppUsesNonExemptEncryption',
    info.ITSAppUsesNonExemptEncryption,
    false,
  );
}

export function checkPermissions() {
  checkAndroid();
  checkIos();
  return 'an Android release has billing, network state and an optional microphone only';
}
