import { listed } from '../../components/look/format';
import { getItem } from '../../redux/catalogue/catalogue';
import { inList, namesOf } from '../words/soundNames';
import { useStartSession } from '../shared/useStartSession';
import { StartCard } from './StartCard';

/**
 * @param {object} props
 * @param {import('../../redux/drill/pickers/promise').DailyPlan} props.plan
 * @param {string} [props.pathEnd] Says that the path has no more to offer. It then takes the Continue card's place.
 */
export function DailyCard({ plan, pathEnd }) {
  const start = useStartSession();
  const { rounds, promised = [] } = plan;
  const plain = `${rounds} rounds from your lessons so far`;
  const shown = promised.map(({ itemId }) =>
    getItem(itemId).pattern ? `“${inList(itemId)}”` : inList(itemId),
  );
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
      isMain={Boolean(pathEnd)}
      label={`Daily practice, ${spoken}${pathEnd ? `. ${pathEnd}` : ''}`}
      lead={pathEnd}
      title="Daily practice"
      detail={detail}
      onPress={() => start(plan)}
    />
  );
}
