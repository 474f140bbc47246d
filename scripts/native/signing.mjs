import { expectCode, expectEqual } from './expect.mjs';
import { APP_GRADLE, captures, readCode } from './project.mjs';

export function checkSigning() {
  const gradle = readCode(APP_GRADLE);
  expectEqual(
    'The key of each build type',
    [...gradle.matchAll(/(\w+) \{[^{}]*?\bsigningConfig\b[ =]*(.*)/g)].map(
      ([, buildType, key]) => `${buildType}: ${key}`,
    ),
    ['debug: signingConfigs.debug', 'release: signingConfigs.release'],
  );
  const [, releaseKey = ''] =
    gradle.match(/signingConfigs \{[^]*?release \{([^}]*)/) ?? [];
  expectEqual(
    "The release key's settings",
    captures(releaseKey, /^\s*((?:store|key).*)/gm),
    [
      'storeFile file(uploadKey.EAR_TRAINING_STORE_FILE)',
      'storePassword uploadKey.EAR_TRAINING_STORE_PASSWORD',
      'keyAlias uploadKey.EAR_TRAINING_KEY_ALIAS',
      'keyPassword uploadKey.EAR_TRAINING_KEY_PASSWORD',
    ],
  );
  expectCode(APP_GRADLE, 'throw new GradleException("A release needs');
  expectEqual(
    'Upload key settings in android/gradle.properties',
    captures(readCode('android/gradle.properties'), /(EAR_TRAINING_\w+)/g),
    [],
  );
  expectCode('.gitignore', '\n*.keystore\n');
  expectCode('.gitignore', '\n*.jks\n');
  return "Android's release key comes from outside the repository";
}
