/** Reads the two native projects and the installed libraries. Paths are from the project's root. */
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import plist from 'plist';

export const PLATFORMS = ['ios', 'android'];

export const APP_GRADLE = 'android/app/build.gradle';
export const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
export const MAIN_ACTIVITY =
  'android/app/src/main/java/com/eartraining/MainActivity.kt';
export const RES = 'android/app/src/main/res';

export const XCODE_PROJECT = 'ios/EarTraining.xcodeproj/project.pbxproj';
export const APP_DELEGATE = 'ios/EarTraining/AppDelegate.swift';
export const SCENE_DELEGATE = 'ios/EarTraining/SceneDelegate.swift';
export const INFO_PLIST = 'ios/EarTraining/Info.plist';
export const ASSETS = 'ios/EarTraining/Images.xcassets';

export const STORAGE_BINARY =
  'node_modules/@react-native-async-storage/async-storage/apple-frameworks/SharedAsyncStorage.xcframework/ios-arm64/SharedAsyncStorage.framework/SharedAsyncStorage';

export const run = (command, args, options) =>
  execFileSync(command, args, {
    encoding: 'utf8',
    maxBuffer: 2 ** 26,
    ...options,
  });

export const reactNative = (...args) =>
  run(process.execPath, ['node_modules/react-native/cli.js', ...args]);

export const read = file => readFileSync(file, 'utf8').replaceAll('\r\n', '\n');
export const readJson = file => JSON.parse(read(file));
export const readPlist = file => plist.parse(read(file));

/** Without its comment lines, so that a setting commented out does not count. */
export const readCode = file =>
  read(file).replace(/^\s*(\/\/|#(?=\s|\w+=)).*$/gm, '');

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

/** Attributes are strings, and child elements always come in arrays. */
export const readXml = file => xmlParser.parse(read(file), true);

export const androidApplication = () =>
  readXml(MANIFEST).manifest[0].application[0];

/** The first group of every match. */
export const captures = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);

/** A build setting's distinct values across the Xcode configurations. */
export const xcodeSetting = name => [
  ...new Set(
    captures(read(XCODE_PROJECT), new RegExp(`\\s${name} = "?(.*?)"?;`, 'g')),
  ),
];

/** The files of the target's `Sources`, `Resources` or `Frameworks` phase. */
export function xcodePhase(phase) {
  const project = read(XCODE_PROJECT);
  const entry = new RegExp(`^\\s*(\\w{24} /\\* .+ in ${phase} \\*/),$`, 'gm');
  return captures(project, entry)
    .filter(file => project.includes(`${file} = {isa = PBXBuildFile;`))
    .map(file => file.split(' ')[2]);
}

export const filesUnder = (folder, pattern) =>
  readdirSync(folder, { recursive: true })
    .map(file => path.join(folder, file).replaceAll(path.sep, '/'))
    .filter(file => pattern.test(file));

/** The dependencies that have native code, React Native aside. */
export const nativeLibraries = () =>
  Object.keys(readJson('package.json').dependencies)
    .filter(name => name !== 'react-native')
    .map(name => ({ name, folder: `node_modules/${name}` }))
    .filter(
      ({ folder }) =>
        existsSync(`${folder}/android`) ||
        readdirSync(folder).some(file => file.endsWith('.podspec')),
    );
