import { StyleSheet } from 'react-native';
import { Card } from '../../components/layout/Card';
import { Heading } from '../../components/look/Heading';
import { Icon } from '../../components/look/Icon';
import { Fill, Row } from '../../components/layout/Row';
import { Text } from '../../components/look/Text';
import { Touchable } from '../../components/controls/Touchable';
import { plural } from '../../components/look/format';
import { SETS } from '../../redux/catalogue/sets';
import { setPlan } from '../../redux/drill/pickers/even';
import { useNeedsPremium } from '../shared/useNeedsPremium';
import { useStartSession } from '../shared/useStartSession';

/** @param {{set: import('../../redux/catalogue/sets').ReadySet}} props */
function SetCard({ set }) {
  const start = useStartSession();
  const plan = setPlan(set);
  const isLocked = useNeedsPremium()(plan);
  const note = isLocked ? 'Premium' : plural(plan.rounds, 'round');
  return (
    <Touchable
      label={`Start ${set.title}, ${note}. ${set.description}`}
      onPress={() => start(plan)}
    >
      <Card style={styles.card}>
        <Row>
          <Fill>
            <Row spread>
              <Text variant="label">{set.title}</Text>
              <Text variant="caption" tone="muted">
                {note}
              </Text>
            </Row>
          </Fill>
          <Icon
            name={isLocked ? 'lock-closed' : 'play'}
            tone={isLocked ? 'muted' : 'accent'}
          />
        </Row>
        <Text variant="caption" tone="muted">
          {set.description}
        </Text>
      </Card>
    </Touchable>
  );
}

/** @param {typeof SETS} sets */
const cardsOf = sets => sets.map(set => <SetCard key={set.id} set={set} />);

/** The ready-made sets, each of which starts with one tap. */
export function SetList() {
  return (
    <>
      <Heading>For an exam</Heading>
      <Text variant="caption" tone="muted">
        These are modelled on a summary of the Royal Conservatory’s (RCM) piano
        ear tests. Check them against your own syllabus.
      </Text>
      {cardsOf(SETS.filter(set => set.isExam))}
      <Heading>By topic</Heading>
      {cardsOf(SETS.filter(set => !set.isExam))}
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: 4, paddingVertical: 12 } });
