import assert from 'node:assert/strict';
import { Buffer } from 'node:buffer';
import { readFileSync } from 'node:fs';
import { expectCode, expectEqual } from './expect.mjs';
import {
  APP_DELEGATE,
  RES,
  STORAGE_BINARY,
  androidApplication,
  captures,
  readCode,
  readXml,
} from './project.mjs';

function checkAndroid() {
  const application = androidApplication();
  expectEqual('allowBackup', application['android:allowBackup'], 'false');
  expectEqual(
    'dataExtractionRules',
    application['android:dataExtractionRules'],
    '@xml/data_extraction_rules',
  );
  const file = `${RES}/xml/data_extraction_rules.xml`;
  const [rules] = readXml(file)['data-extraction-rules'];
  for (const route of ['cloud-backup', 'device-transfer']) {
    expectEqual(
      `Excluded from ${route}`,
      rules[route]?.[0].exclude?.map(rule => `${rule.domain}/${rule.path}`),
      ['root/.', 'file/.', 'database/.', 'sharedpref/.'],
    );
  }
}

function checkIos() {
  const swift = readCode(APP_DELEGATE);
  assert.match(
    swift,
    /^\s*excludePracticeFromBackup\(\)$/m,
    'AppDelegate never calls excludePracticeFromBackup',
  );
  expectCode(APP_DELEGATE, '.applicationSupportDirectory');
  expectCode(APP_DELEGATE, 'isExcludedFromBackup = true');
  expectEqual(
    'The folder excluded from backup',
    captures(swift, /appendingPathComponent\((.+?),/g),
    ['bundleId', '"async-storage"'],
  );

  // AsyncStorage builds its path in a prebuilt Kotlin library, whose own strings are UTF-16.
  const binary = readFileSync(STORAGE_BINARY);
  assert.ok(
    binary.includes('bundleIdentifier') &&
      binary.includes(Buffer.from('/async-storage/databases/', 'utf16le')),
    "AsyncStorage's folder has changed: compare it with AppDelegate's",
  );
}

export function checkBackup() {
  checkAndroid();
  checkIos();
  return 'history is excluded on both platforms';
}
