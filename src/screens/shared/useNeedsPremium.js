import { needsPremium } from '../../redux/entitlement/access';
import { useAppSelector } from '../../redux/app/hooks';

/** Gives a function that says whether something needs Premium that the learner lacks. */
export function useNeedsPremium() {
  const active = useAppSelector(state => state.entitlement.active);
  /** @param {import('../../redux/entitlement/access').Feature} feature */
  return feature => needsPremium({ active }, feature);
}
