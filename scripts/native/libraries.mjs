import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import { expectCode, expectEqual } from './expect.mjs';
import {
  INFO_PLIST,
  MAIN_ACTIVITY,
  androidApplication,
  captures,
  nativeLibraries,
  read,
  readCode,
  readPlist,
  xcodePhase,
  xcodeSetting,
} from './project.mjs';

const GRADLE_PROPERTIES = {
  newArchEnabled: 'true',
  hermesEnabled: 'true',
  edgeToEdgeEnabled: 'true',
  disableAudioapiFFmpeg: 'true',
  disableAudioapiStaticExternalLibs: 'true',
  openiapStore: 'play',
};

const PODFILE_LINES = [
  "ENV['DISABLE_AUDIOAPI_FFMPEG'] = '1'",
  "ENV['DISABLE_AUDIOAPI_STATIC_EXTERNAL_LIBS'] = '1'",
  'platform :ios, min_ios_version_supported',
  'pod.resource_bundle_targets',
];

const IOS_MINIMUM =
  /(?:\bios\b|ios_version|ios_min_version|ios\.deployment_target)\s*(?:=>|=|:)\s*['"]([\d.]+)/g;
const UNPINNED_POD = /\.dependency\s+['"]([^'"]+)['"]\s*$/gm;
/** Pods that come from node_modules. */
const OWN_POD = /^(React|RCT|RN)/i;
const ANDROID_MINIMUM = /MinSdk(?:Version)?['",=\s]+(\d+)/gi;

function expectAtLeast(what, actual, needed) {
  assert.ok(
    actual.localeCompare(needed, 'en', { numeric: true }) >= 0,
    `${what} needs ${needed}, but the project has ${actual}`,
  );
}

function checkAndroid(libraries) {
  const properties = readCode('android/gradle.properties');
  for (const [name, value] of Object.entries(GRADLE_PROPERTIES)) {
    const values = captures(properties, new RegExp(`^${name}=(.*)`, 'gm'));
    expectEqual(name, values, [value]);
  }
  expectCode(MAIN_ACTIVITY, 'fragmentFactory = RNScreensFragmentFactory()');
  expectEqual(
    'supportsRtl, with which React Native may mirror the piano',
    androidApplication()['android:supportsRtl'],
    'false',
  );

  const gradle = readCode('android/build.gradle');
  const catalog = read('node_modules/react-native/gradle/libs.versions.toml');
  const ours = name =>
    gradle.match(new RegExp(`${name}Version = "?([\\d.]+)`))?.[1] ?? '0';
  for (const name of ['minSdk', 'compileSdk', 'targetSdk', 'ndk', 'kotlin']) {
    const [, needed] = catalog.match(
      new RegExp(`^${name}(?:Version)? = "(.*)"`, 'm'),
    );
    expectAtLeast(`React Native's ${name}`, ours(name), needed);
  }
  for (const { name, folder } of libraries) {
    const text = ['build.gradle', 'gradle.properties']
      .map(file => `${folder}/android/${file}`)
      .filter(existsSync)
      .map(read)
      .join('\n');
    for (const needed of captures(text, ANDROID_MINIMUM)) {
      expectAtLeast(`${name}'s minSdk`, ours('minSdk'), needed);
    }
  }

  // AsyncStorage has a list of KSP plugins, each for one Kotlin version.
  assert.ok(
    read(
      'node_modules/@react-native-async-storage/async-storage/android/config.gradle',
    ).includes(`"${ours('kotlin')}-`),
    `AsyncStorage has no KSP version for Kotlin ${ours('kotlin')}`,
  );
  return ours('minSdk');
}

function checkIos(libraries) {
  PODFILE_LINES.forEach(line => expectCode('ios/Podfile', line));
  assert.ok(
    xcodePhase('Frameworks').includes('StoreKit.framework'),
    'The Xcode target lacks the In-App Purchase capability (StoreKit.framework)',
  );
  expectEqual(
    'UIAppFonts',
    readPlist(INFO_PLIST).UIAppFonts,
    readdirSync('node_modules/@react-native-vector-icons/ionicons/fonts'),
  );

  const slider = 'node_modules/@react-native-community/slider/ios';
  expectEqual(
    "The slider's files with a pan recogniser, which takes a vertical swipe and jumps the value",
    readdirSync(slider).filter(
      file =>
        /\.mm?$/.test(file) &&
        read(`${slider}/${file}`).includes('UIPanGestureRecognizer'),
    ),
    [],
  );

  // The Podfile's platform is React Native's minimum, so every pod must accept that.
  const [, minimum] = read(
    'node_modules/react-native/scripts/cocoapods/helpers.rb',
  ).match(/min_ios_version_supported\s+return '(.*)'/);
  for (const target of xcodeSetting('IPHONEOS_DEPLOYMENT_TARGET')) {
    expectAtLeast("React Native's iOS", target, minimum);
  }
  for (const { name, folder } of libraries) {
    const file = readdirSync(folder).find(each => each.endsWith('.podspec'));
    const podspec = readCode(`${folder}/${file}`);
    for (const needed of captures(podspec, IOS_MINIMUM)) {
      expectAtLeast(`${name}'s iOS`, minimum, needed);
    }
    for (const pod of captures(podspec, UNPINNED_POD)) {
      assert.ok(
        OWN_POD.test(pod) || read('docs/phones.md').includes(pod),
        `${name} fetches any version of the pod ${pod}, and docs/phones.md does not say so`,
      );
    }
  }
  return minimum;
}

export function checkLibraries() {
  const libraries = nativeLibraries();
  return `all accept Android API ${checkAndroid(libraries)} and iOS ${checkIos(libraries)}, and have their settings`;
}
