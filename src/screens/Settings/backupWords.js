import { listed, plural } from '../../components/look/format';

/** @typedef {import('./useBackupJob').Outcome} Outcome */

/** @type {Record<Exclude<import('../../redux/backup/problem').Reason, 'cancelled'>, string>} */
export const CAUSES = {
  empty: 'This file is empty. If it is still downloading, wait and try again.',
  cut: 'This backup is cut short: its end is missing. Copy it again, or save a new one.',
  foreign:
    'This file is not an Ear Training backup. Look for one named ear-training-backup, and unzip it if it is zipped.',
  newer:
    'This backup was saved by a newer version. Update Ear Training to restore it.',
  tooLarge: 'This file is over 100 MB, which is too large to be a backup.',
  damaged:
    'This backup is damaged or has been edited. Use another copy, or save a new one.',
  twoBackups:
    'This file holds two backups, one after the other. Restore each from a file of its own, or save a new one.',
  unopened:
    'The file could not be opened. Download it to this device, check that there is free space, and try again.',
  noSpace: 'This device is out of space. Free some and try again.',
  unsaved:
    'The file could not be written. Free some space or choose another place, and try again.',
  unmerged: 'Storage could not be written. Free some space and try again.',
  changed: 'Your practice changed in the meantime. Try again.',
};

/**
 * `counted(36500, 'answer')` → `'36,500 answers'`
 * @param {number} count
 * @param {string} noun
 */
const counted = (count, noun) =>
  plural(count, noun).replace(/\B(?=(\d{3})+ )/g, ',');

/** @param {{sessions: number, answers: number, presets?: number}} contents */
export const holdings = ({ sessions, answers, presets = 0 }) =>
  listed([
    counted(sessions, 'session'),
    counted(answers, 'answer'),
    ...(presets > 0 ? [counted(presets, 'preset')] : []),
  ]);

/** @type {Record<import('../../redux/backup/files').Delivery, Omit<Outcome, 'detail'> & {advice: string}>} */
const DELIVERIES = {
  saved: {
    title: 'Backup saved',
    advice: 'Keep a copy away from this device.',
  },
  downloading: {
    title: 'Look for the backup in your downloads',
    advice:
      'Your browser does not say whether it kept the file, so find it before you rely on it.',
    isProblem: true,
  },
  unconfirmed: {
    title: 'The save could not be confirmed',
    advice:
      'Check that the file is there and not empty, or save it in another place.',
    isProblem: true,
  },
};

/**
 * @param {import('../../redux/backup/saveBackup').Saved} saved
 * @returns {Outcome}
 */
export function describeSaved({ delivery, unreadable, ...contents }) {
  const { advice, ...heading } = DELIVERIES[delivery];
  const detail = [
    `It holds ${holdings(contents)}. ${advice}`,
    unreadable > 0 &&
      `${counted(unreadable, 'session')} could not be read, so only the totals have them.`,
  ];
  return { ...heading, detail: detail.filter(Boolean).join(' ') };
}

/** @param {import('../../redux/backup/mergeBackup').Added} added */
export function describeAdded({ sessions, presets, leftOut, tookSettings }) {
  const added = [
    sessions > 0 && counted(sessions, 'session'),
    presets > 0 && counted(presets, 'preset'),
    tookSettings && 'your settings',
  ].filter(words => words !== false);
  return [
    added.length > 0
      ? `Added ${listed(added)}.`
      : 'Every session in it was already here.',
    leftOut.length > 0 &&
      `Presets are full, so these were left out: ${listed(
        leftOut.map(name => `“${name}”`),
      )}.`,
  ]
    .filter(Boolean)
    .join(' ');
}
