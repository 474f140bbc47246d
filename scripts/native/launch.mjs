import assert from 'node:assert/strict';
import { LAUNCH_COLORS } from './artwork.mjs';
import { expectCode, expectEqual } from './expect.mjs';
import {
  ASSETS,
  INFO_PLIST,
  MAIN_ACTIVITY,
  RES,
  androidApplication,
  readJson,
  readPlist,
  readXml,
  xcodePhase,
} from './project.mjs';

const byName = elements =>
  Object.fromEntries(elements.map(element => [element.name, element['#text']]));
const resources = file => readXml(`${RES}/${file}`).resources[0];
const launchTheme = folder =>
  byName(
    resources(`${folder}/styles.xml`).style.find(
      style => style.name === 'LaunchTheme',
    )?.item ?? [],
  );

function iosBackground(scheme) {
  const { colors } = readJson(`${ASSETS}/Background.colorset/Contents.json`);
  const { red, green, blue } =
    colors.find(color => (color.appearances?.[0].value ?? 'light') === scheme)
      ?.color.components ?? {};
  return `#${red}${green}${blue}`.replaceAll('0x', '');
}

function checkColors() {
  for (const [scheme, { background, mark }] of Object.entries(LAUNCH_COLORS)) {
    expectCode('src/components/look/theme.js', `background: '${background}'`);
    expectCode('src/components/look/theme.js', `accent: '${mark}'`);
    expectEqual(`iOS's ${scheme} ground`, iosBackground(scheme), background);
    const folder = scheme === 'dark' ? 'values-night' : 'values';
    const colors = byName(resources(`${folder}/colors.xml`).color);
    expectEqual(
      `Android's ${scheme} launch colours`,
      [colors.app_background, colors.launch_mark],
      [background, mark],
    );
  }
}

function checkAndroid() {
  const [activity] = androidApplication().activity;
  expectEqual(
    'The launch theme',
    activity['android:theme'],
    '@style/LaunchTheme',
  );
  expectCode(MAIN_ACTIVITY, 'setTheme(R.style.AppTheme)');
  expectEqual('LaunchTheme', launchTheme('values'), {
    'android:windowBackground': '@drawable/launch_screen',
  });
  expectEqual('LaunchTheme from Android 12', launchTheme('values-v31'), {
    'android:windowSplashScreenBackground': '@color/app_background',
    'android:windowSplashScreenAnimatedIcon': '@drawable/launch_mark',
  });
  const [screen] = readXml(`${RES}/drawable/launch_screen.xml`)['layer-list'];
  expectEqual(
    "launch_screen's layers",
    screen.item.map(item => item['android:drawable']),
    ['@color/app_background', '@drawable/launch_mark'],
  );
}

function checkIos() {
  const info = readPlist(INFO_PLIST);
  const storyboard = `ios/EarTraining/${info.UILaunchStoryboardName}.storyboard`;
  expectCode(storyboard, 'image="LaunchMark"');
  expectCode(storyboard, '<color key="backgroundColor" name="Background"/>');

  // With the iOS 27 SDK, an app that has no scene stops at launch.
  expectEqual(
    'The scene delegate',
    info.UIApplicationSceneManifest?.UISceneConfigurations
      ?.UIWindowSceneSessionRoleApplication?.[0].UISceneDelegateClassName,
    '$(PRODUCT_MODULE_NAME).SceneDelegate',
  );
  assert.ok(
    xcodePhase('Sources').includes('SceneDelegate.swift'),
    'SceneDelegate.swift is not in the Xcode target',
  );
}

export function checkLaunch() {
  checkColors();
  checkAndroid();
  checkIos();
  return 'both launch screens follow the theme, and iOS starts in a scene';
}
