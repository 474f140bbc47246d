/** The native modules that the bundle can ask for. */
import { nativeLibraries } from '../project.mjs';
import { audio } from './modules/audio.mjs';
import { documentPicker, fileAccess } from './modules/files.mjs';
import { MAY_BE_ABSENT, reactNativeModules } from './modules/reactNative.mjs';
import { shop } from './modules/shop.mjs';
import * as small from './modules/small.mjs';
import { storage } from './modules/storage.mjs';
import { expectInSpec } from './specs.mjs';

/** Each has the module's `name`, its `spec` under node_modules, and `create(app)`. */
const LIBRARIES = [
  audio,
  documentPicker,
  fileAccess,
  shop,
  storage,
  ...Object.values(small),
];

/** Only the app's own dependencies are linked into it. */
const isLinked = ({ spec }) =>
  nativeLibraries().some(({ name }) => spec.startsWith(`${name}/`));

/** Asking for any other is a complaint, even where the caller would carry on without it. */
export function createModuleProxy(app) {
  const modules = reactNativeModules(app);
  for (const { name, spec, create } of LIBRARIES.filter(isLinked)) {
    modules[name] = create(app);
    expectInSpec(spec, [name, ...Object.keys(modules[name])]);
  }
  return new Proxy(modules, {
    get(_, name) {
      if (!(name in modules) && !MAY_BE_ABSENT.includes(name)) {
        app.complain(`The native module ${name} is missing`);
      }
      return modules[name];
    },
  });
}
