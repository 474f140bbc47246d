import { useEffect, useRef, useState } from 'react';
import { BackupProblem, reasonOf } from '../../redux/backup/problem';
import { CAUSES } from './backupWords';

/** @typedef {{title: string, detail: string, isProblem?: boolean}} Outcome */

/**
 * @typedef {object} Job
 * @property {string} doing Shown over the bar.
 * @property {string} failed The title of its failure.
 * @property {keyof typeof CAUSES} otherwise The cause to give for an error of the device's.
 * @property {(onProgress: (fraction: number) => void) => Promise<Outcome | void>} work
 */

/** Runs one save or restore at a time, and stops it when its screen goes. */
export function useBackupJob() {
  const running = useRef(/** @type {{isCancelled: boolean} | null} */ (null));
  const [doing, setDoing] = useState(/** @type {string | null} */ (null));
  const [fraction, setFraction] = useState(/** @type {number | null} */ (null));
  const [outcome, setOutcome] = useState(/** @type {Outcome | null} */ (null));

  function cancel() {
    if (running.current) {
      running.current.isCancelled = true;
    }
  }
  useEffect(() => cancel, []);

  /** @param {Job} job */
  async function run(job) {
    if (running.current) {
      return;
    }
    const ticket = (running.current = { isCancelled: false });
    setDoing(job.doing);
    setOutcome(null);
    try {
      const result = await job.work(done => {
        if (ticket.isCancelled) {
          throw new BackupProblem('cancelled');
        }
        setFraction(Math.floor(100 * done) / 100);
      });
      setOutcome(result ?? null);
    } catch (error) {
      const reason = reasonOf(error, job.otherwise);
      if (reason !== 'cancelled' && !ticket.isCancelled) {
        setOutcome({
          title: job.failed,
          detail: CAUSES[reason],
          isProblem: true,
        });
      }
    }
    running.current = null;
    setDoing(null);
    setFraction(null);
  }

  const forget = () => setOutcome(null);
  return {
    forget,
    run,
    cancel,
    doing,
    fraction,
    outcome,
    isBusy: doing !== null,
  };
}

/** @typedef {ReturnType<typeof useBackupJob>} BackupJob */
