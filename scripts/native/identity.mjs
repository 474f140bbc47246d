import assert from 'node:assert/strict';
import { expectCode, expectEqual } from './expect.mjs';
import {
  APP_GRADLE,
  INFO_PLIST,
  MAIN_ACTIVITY,
  RES,
  SCENE_DELEGATE,
  captures,
  readCode,
  readJson,
  readPlist,
  readXml,
  xcodeSetting,
} from './project.mjs';

export function checkIdentity() {
  const { name, displayName } = readJson('app.json');
  const { version } = readJson('package.json');
  const gradle = readCode(APP_GRADLE);
  const info = readPlist(INFO_PLIST);

  const strings = readXml(`${RES}/values/strings.xml`).resources[0].string;
  const label = strings.find(string => string.name === 'app_name');
  expectEqual("Android's app_name", label?.['#text'], displayName);
  expectEqual('CFBundleDisplayName', info.CFBundleDisplayName, displayName);
  expectCode(MAIN_ACTIVITY, `getMainComponentName(): String = "${name}"`);
  expectCode(SCENE_DELEGATE, `withModuleName: "${name}"`);

  expectEqual('versionName', captures(gradle, /versionName "(.*)"/g), [
    version,
  ]);
  expectEqual('MARKETING_VERSION', xcodeSetting('MARKETING_VERSION'), [
    version,
  ]);
  const [build] = captures(gradle, /versionCode (\d+)/g);
  assert.ok(build, `${APP_GRADLE} has no versionCode`);
  expectEqual(
    'CURRENT_PROJECT_VERSION, to match versionCode',
    xcodeSetting('CURRENT_PROJECT_VERSION'),
    [build],
  );
  expectEqual(
    "Info.plist's versions",
    [info.CFBundleShortVersionString, info.CFBundleVersion],
    ['$(MARKETING_VERSION)', '$(CURRENT_PROJECT_VERSION)'],
  );
  return `${displayName} ${version}, build ${build}`;
}
