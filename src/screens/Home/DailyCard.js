import { useMemo } from 'react';
import { getItem } from '../../redux/catalogue/catalogue';
import { favouredSounds } from '../../redux/drill/pickers/daily';
import { selectMemory } from '../../redux/progress/progressSelectors';
import { abbreviate, namesOf } from '../words/soundNames';
import { TRACK_LOOKS } from '../words/tracks';
import { useShownSelector } from '../shared/useShownSelector';
import { useStartSession } from '../shared/useStartSession';
import { StartCard } from './StartCard';

const NAMED_SOUNDS = 3;

/** @param {string} itemId */
function shortNameOf(itemId) {
  const item = getItem(itemId);
  return TRACK_LOOKS[item.track].inBrief?.(item) ?? abbreviate([itemId]);
}

/**
 * `describe(20, ['m6', 'TT', 'dim'])` → `'20 rounds, with extra m6, TT and dim'`
 * @param {number} rounds
 * @param {string[]} names
 */
function describe(rounds, names) {
  const list = [names.slice(0, -1).join(', '), names.at(-1)]
    .filter(Boolean)
    .join(' and ');
  return list
    ? `${rounds} rounds, with extra ${list}`
    : `${rounds} rounds from your lessons so far`;
}

/**
 * @param {object} props
 * @param {import('../../redux/drill/pickers/pickers').Plan} props.plan
 * @param {boolean} props.isPathComplete It then takes the Continue card's place.
 */
export function DailyCard({ plan, isPathComplete }) {
  const start = useStartSession();
  const memory = useShownSelector(selectMemory);
  const today = useShownSelector(state => state.today);
  // Not a selector, which would weigh every cell at each answer of a drill.
  const favoured = useMemo(
    () => favouredSounds(plan, memory, today).slice(0, NAMED_SOUNDS),
    [plan, memory, today],
  );
  const spoken = describe(
    plan.rounds,
    favoured.map(itemId => namesOf({ itemId }).spoken),
  );
  return (
    <StartCard
      isMain={isPathComplete}
      label={`Daily practice, ${spoken}${isPathComplete ? '. Path complete' : ''}`}
      lead={isPathComplete ? 'Path complete' : undefined}
      title="Daily practice"
      detail={describe(
        plan.rounds,
        favoured.map(id => shortNameOf(id)),
      )}
      onPress={() => start(plan)}
    />
  );
}
