/**
 * Metro cannot compile the library's ES modules, so this takes its CommonJS build.
 * @returns {import('./engrave').VexFlow}
 */
export const loadVexFlow = () => require('vexflow/bravura');

/**
 * The library. In a browser it is undefined until it comes, and null if it cannot.
 * @type {() => import('./engrave').VexFlow | null | undefined}
 */
export const useVexFlow = loadVexFlow;
