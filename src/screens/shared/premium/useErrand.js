import { useState } from 'react';
import { useStore } from 'react-redux';
import { plansOf } from '../../../redux/entitlement/entitlementSlice';
import { useAppDispatch, useAppSelector } from '../../../redux/app/hooks';

/** @typedef {import('../../../redux/app/store').RootState} RootState */

const OUTAGES = ['unavailable', 'blocked'];

/**
 * What an outcome speaks of. Once this changes, the outcome is out of date.
 * @param {RootState} state
 */
const standingOf = ({
  entitlement: { active, plan, subscription, pending },
  shop,
}) => [active, plan, subscription, plansOf(pending), shop.errands].join();

/**
 * Something that the learner asks of the store. Its outcome lasts until the plan
 * changes or they ask for something else, and an outage until the store answers again.
 * @template {string} Outcome
 * @param {() => import('../../../redux/app/store').Thunk<Promise<Outcome>>} errand
 */
export function useErrand(errand) {
  const dispatch = useAppDispatch();
  const { getState } = /** @type {import('../../../redux/app/store').Store} */ (
    useStore()
  );
  const standing = useAppSelector(standingOf);
  const lastAnswered = useAppSelector(state => state.shop.lastAnswered);
  const [isWorking, setIsWorking] = useState(false);
  const [result, setResult] = useState(
    /** @type {{outcome: Outcome, standing: string, refreshes: number} | null} */ (
      null
    ),
  );
  const isOutageOver =
    result &&
    OUTAGES.includes(result.outcome) &&
    lastAnswered > result.refreshes;
  if (result && (result.standing !== standing || isOutageOver)) {
    setResult(null);
  }

  async function start() {
    setIsWorking(true);
    const outcome = await dispatch(errand());
    const state = getState();
    const { refreshes } = state.shop;
    setResult({ outcome, standing: standingOf(state), refreshes });
    setIsWorking(false);
  }

  return { start, isWorking, outcome: result?.outcome };
}
