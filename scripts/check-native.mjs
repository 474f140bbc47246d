/**
 * Checks what can be checked of the phone builds with no SDK.
 * Name checks to run only those: `npm run check:native -- icons privacy`.
 */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkAutolinking } from './native/autolinking.mjs';
import { checkBackup } from './native/backup.mjs';
import { checkBundles } from './native/bundles.mjs';
import { checkCodegen } from './native/codegen.mjs';
import { checkEngine } from './native/engine/engine.mjs';
import { checkIcons } from './native/icons.mjs';
import { checkIdentity } from './native/identity.mjs';
import { checkLaunch } from './native/launch.mjs';
import { checkLibraries } from './native/libraries.mjs';
import { checkPermissions } from './native/permissions.mjs';
import { checkPhone } from './native/phone/check.mjs';
import { checkPrivacy } from './native/privacy.mjs';
import { checkSigning } from './native/signing.mjs';

/** Each is given a scratch folder, and throws, or returns what it found or why it was `skipped`. */
const CHECKS = {
  identity: checkIdentity,
  icons: checkIcons,
  launch: checkLaunch,
  permissions: checkPermissions,
  privacy: checkPrivacy,
  backup: checkBackup,
  signing: checkSigning,
  libraries: checkLibraries,
  autolinking: checkAutolinking,
  codegen: checkCodegen,
  engine: checkEngine,
  bundles: checkBundles,
  phone: checkPhone,
};

const known = Object.keys(CHECKS);
const asked = process.argv.slice(2);
if (!asked.every(name => known.includes(name))) {
  console.error(`The checks are: ${known.join(', ')}`);
  process.exit(2);
}

for (const name of asked.length > 0 ? asked : known) {
  const scratch = mkdtempSync(path.join(tmpdir(), 'ear-training-'));
  try {
    const found = await CHECKS[name](scratch);
    console.log(
      found.skipped
        ? `SKIP ${name}: ${found.skipped}`
        : `ok   ${name}: ${found}`,
    );
  } catch (error) {
    console.error(`FAIL ${name}: ${error.message}`);
    process.exitCode = 1;
  } finally {
    rmSync(scratch, { recursive: true });
  }
}
