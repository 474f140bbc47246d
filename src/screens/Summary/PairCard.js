import { Button } from '../../components/controls/Button';
import { Card } from '../../components/layout/Card';
import { Text } from '../../components/look/Text';
import { getItem } from '../../redux/catalogue/catalogue';

/** @param {{plan: import('../../redux/drill/pickers/pickers').Plan, onStart: () => void}} props */
export function PairCard({ plan, onStart }) {
  const [first, second] = (plan.favoured ?? []).map(id => getItem(id).name);
  return (
    <Card>
      <Text>
        You mixed up {first} and {second} the most. Try {plan.rounds} rounds of
        just those two.
      </Text>
      <Button
        title="Drill this pair"
        icon="git-compare"
        tone="accent"
        wary
        onPress={onStart}
      />
    </Card>
  );
}
