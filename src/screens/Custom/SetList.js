import { StyleSheet } from 'react-native';
import { Card } from '../../components/layout/Card';
import { Icon } from '../../components/look/Icon';
import { Fill, Row } from '../../components/layout/Row';
import { Text } from '../../components/look/Text';
import { Touchable } from '../../components/controls/Touchable';
import { plural } from '../../components/look/format';
import { SETS } from '../../redux/catalogue/sets';
import { setPlan } from '../../redux/drill/pickers/even';
import { useNeedsPremium } from '../shared/useNeedsPremium';
import { useStartSession } from '../shared/useStartSession';

/** The ready-made sets, each of which starts with one tap. */
export function SetList() {
  const needsPremium = useNeedsPremium();
  const start = useStartSession();
  return SETS.map(set => {
    const plan = setPlan(set);
    const isLocked = needsPremium(plan);
    const note = isLocked ? 'Premium' : plural(plan.rounds, 'round');
    return (
      <Touchable
        key={set.id}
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
  });
}

const styles = StyleSheet.create({ card: { gap: 4, paddingVertical: 12 } });
