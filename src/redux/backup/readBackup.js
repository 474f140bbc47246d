import * as v from 'valibot';
import { createIndex } from '../persistence/sessionIndex';
import {
  FILE_FORMAT,
  FILE_VERSION,
  StateSchema,
  TitleSchema,
  sessionOf,
} from './fileFormat';
import { headOf, readLines } from './lines';
import { BackupProblem } from './problem';

export const MAX_FILE_BYTES = 100_000_000;

const SIGNATURE = `"format":"${FILE_FORMAT}"`;
const TITLE = RegExp(`"format"\\s*:\\s*"${FILE_FORMAT}"`);
const TITLE_LENGTH = 200;

/** @typedef {import('./files').PickedFile} PickedFile */
/** @typedef {import('../persistence/pastSessions').OnProgress} OnProgress */

/**
 * What is wrong with a file, as far as its size and its start tell.
 * @param {PickedFile} file
 * @returns {Promise<import('./problem').Reason | undefined>}
 */
async function plainFaultOf(file) {
  if (file.size > MAX_FILE_BYTES) {
    return 'tooLarge';
  }
  const head = (await headOf(file)).replace(/\s/g, '').slice(0, TITLE_LENGTH);
  if (head === '') {
    return 'empty';
  }
  if (!head.includes(SIGNATURE)) {
    return `{${SIGNATURE}`.startsWith(head) ? 'cut' : 'foreign';
  }
  const version = Number(/"version":(\d+)/.exec(head)?.[1]);
  return version > FILE_VERSION ? 'newer' : undefined;
}

/**
 * An editor may have written a preset's name out in UTF-8.
 * @param {string} bytes
 */
const fromUtf8 = bytes =>
  /[^\0-\x7F]/.test(bytes) ? decodeURIComponent(escape(bytes)) : bytes;

/** @param {string} text */
function parsed(text) {
  try {
    return JSON.parse(fromUtf8(text));
  } catch {
    return undefined;
  }
}

/**
 * Checks every line, and hands over the sessions a few at a time.
 * @param {PickedFile} file
 * @param {OnProgress} onProgress It throws to stop.
 * @param {(sessions: import('../sessions/session').Session[]) => void | Promise<void>} visit
 * @throws {BackupProblem}
 */
export async function readBackup(file, onProgress, visit) {
  const fault = await plainFaultOf(file);
  if (fault) {
    throw new BackupProblem(fault);
  }
  /** @type {v.InferOutput<typeof TitleSchema> | undefined} */
  let title;
  /** @type {import('./fileFormat').SavedState | undefined} */
  let state;
  let sessionLines = 0;
  let hasEnded = false;
  let isBroken = false;

  /** @param {any} line Parsed. */
  function sessionsInLine(line) {
    if (!title) {
      title = v.parse(TitleSchema, line);
    } else if (!state) {
      state = v.parse(StateSchema, line, { abortEarly: true });
    } else if ('end' in line) {
      v.assert(v.literal(sessionLines), line.end);
      hasEnded = true;
    } else {
      sessionLines++;
      return [sessionOf(line)];
    }
    return [];
  }

  /** @param {string} text */
  function sessionsIn(text) {
    if (title && TITLE.test(text)) {
      throw new BackupProblem('twoBackups');
    }
    // Android does not shorten a file that is saved over, so its old tail may follow.
    if (hasEnded) {
      return [];
    }
    if (isBroken) {
      throw new BackupProblem('damaged');
    }
    const line = parsed(text);
    // If it is the last, the file was cut there.
    isBroken = line === undefined;
    try {
      return isBroken ? [] : sessionsInLine(line);
    } catch {
      throw new BackupProblem('damaged');
    }
  }

  await readLines(file, onProgress, lines => visit(lines.flatMap(sessionsIn)));
  if (!title || !state || !hasEnded) {
    throw new BackupProblem('cut');
  }
  return { savedAt: title.savedAt, ...state };
}

/**
 * Checks a whole file and says what it holds. It changes nothing.
 * @param {PickedFile} file
 * @param {OnProgress} onProgress
 */
export async function inspectBackup(file, onProgress) {
  const index = createIndex();
  const { savedAt, presets, settings } = await readBackup(
    file,
    onProgress,
    sessions => sessions.forEach(session => index.add(session, '')),
  );
  return {
    savedAt,
    ...index.totals(),
    presets: presets.length,
    settings,
    entries: index.entries(),
  };
}

/** @typedef {Awaited<ReturnType<typeof inspectBackup>>} Contents */
/** @typedef {{file: PickedFile, contents: Contents}} Offer A file that has been checked. */
