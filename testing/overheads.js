import React from 'react';

/** Switches off bookkeeping that no test reads, and that took most of a screen test's time. */

// React's development build captures a stack for each element, up to a quota.
// With the quota spent it still gives every warning.
Object.defineProperty(
  React.__CLIENT_INTERNALS_DO_NOT_USE_OR_WARN_USERS_THEY_CANNOT_UPGRADE,
  'recentlyCreatedOwnerStacks',
  { get: () => Infinity, set() {} },
);

// React reads this clock for each component, and the preset's mock keeps every call.
performance.now = Date.now;

// Each use of an export of react-native is a `require`, which is slow in Jest.
const reactNative = require('react-native');
for (const [name, { get, configurable }] of Object.entries(
  Object.getOwnPropertyDescriptors(reactNative),
)) {
  if (get && configurable) {
    let loaded;
    Object.defineProperty(reactNative, name, { get: () => (loaded ??= get()) });
  }
}
