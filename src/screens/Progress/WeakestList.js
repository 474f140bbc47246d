import { StyleSheet } from 'react-native';
import { Card } from '../../components/layout/Card';
import { Heading } from '../../components/look/Heading';
import { Icon } from '../../components/look/Icon';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { Fill } from '../../components/layout/Row';
import { Touchable } from '../../components/controls/Touchable';
import { percent } from '../../components/look/format';
import { selectWeakest } from '../../redux/progress/progressSelectors';
import { isWeak } from '../../redux/progress/weakSpots';
import { WeakestNote } from '../shared/WeakestNote';
import { listKeyOf, namesOf } from '../words/soundNames';
import { useShownSelector } from '../shared/useShownSelector';
import { BarRow } from './BarRow';

const SHOWN = 5;

/** @param {{onOpen: (itemId: string) => void}} props */
export function WeakestList({ onOpen }) {
  const weakest = useShownSelector(selectWeakest).slice(0, SHOWN);
  return (
    <Card style={styles.card}>
      <Heading>Weakest sounds</Heading>
      <WeakestNote weakest={weakest} />
      {weakest.map(sound => (
        <Touchable
          key={listKeyOf(sound)}
          label={`${namesOf(sound).spoken}, ${percent(sound.accuracy)} right`}
          accessibilityHint="Opens it in Learn"
          onPress={() => onOpen(sound.itemId)}
          style={styles.row}
        >
          <Fill>
            <BarRow name={namesOf(sound).shown} accuracy={sound.accuracy}>
              <ProgressBar
                fraction={sound.accuracy}
                tone={isWeak(sound) ? 'warm' : 'right'}
              />
            </BarRow>
          </Fill>
          <Icon name="chevron-forward" size={14} tone="muted" />
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingBottom: 8 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    marginRight: -10,
    paddingVertical: 4,
  },
});
