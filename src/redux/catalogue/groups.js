import groupData from './groups.json';

/** @typedef {{title: string, itemIds: string[]}} Group */

/**
 * A track's sounds in families, the basic ones first. A short track is one group.
 * @param {import('./tracks').Track} track
 * @returns {Group[]}
 */
export const familiesOf = track => groupData[track];
