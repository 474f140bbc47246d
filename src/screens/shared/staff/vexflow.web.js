import { useEffect, useState } from 'react';

/** @typedef {import('./engrave').VexFlow} VexFlow */

/** @type {Promise<VexFlow | null> | undefined} */
let loading;
/** @type {VexFlow | null | undefined} */
let loaded;

export const loadVexFlow = () =>
  (loading ??= import('vexflow/bravura').then(
    library => (loaded = library),
    () => (loaded = null),
  ));

/** @type {typeof import('./vexflow').useVexFlow} */
export function useVexFlow() {
  const [library, setLibrary] = useState(loaded);
  useEffect(() => {
    loadVexFlow().then(setLibrary);
  }, []);
  return library;
}
