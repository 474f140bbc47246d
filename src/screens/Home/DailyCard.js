import { listed } from '../../components/look/format';
import { inList, namesOf } from '../words/soundNames';
import { useStartSession } from '../shared/useStartSession';
import { StartCard } from './StartCard';

/**
 * @param {object} props
 * @param {import('../../redux/drill/pickers/promise').DailyPlan} props.plan
 * @param {boolean} props.isPathComplete It then takes the Continue card's place.
 */
export function DailyCard({ plan, isPathComplete }) {
  const start = useStartSession();
  const { rounds, promised = [] } = plan;
  const plain = `${rounds} rounds from your lessons so far`;
  const shown = promised.map(({ itemId }) => inList(itemId));
  const inFull = promised.map(({ itemId }) => namesOf({ itemId }).spoken);
  const [detail, spoken] =
    promised.length > 0
      ? [
          `With extra ${listed(shown)}`,
          `${rounds} rounds, with extra ${listed(inFull)}`,
        ]
      : [plain, plain];
  return (
    <StartCard
      isMain={isPathComplete}
      label={`Daily practice, ${spoken}${isPathComplete ? '. Path complete' : ''}`}
      lead={isPathComplete ? 'Path complete' : undefined}
      title="Daily practice"
      detail={detail}
      onPress={() => start(plan)}
    />
  );
}
