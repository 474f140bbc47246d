import { StyleSheet } from 'react-native';
import { Card } from '../../components/layout/Card';
import { Icon } from '../../components/look/Icon';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { Fill, Row } from '../../components/layout/Row';
import { Text } from '../../components/look/Text';
import { Touchable } from '../../components/controls/Touchable';
import { UNIT_ICONS } from './unitIcons';

/**
 * @param {object} props
 * @param {import('../../redux/catalogue/lessons').Unit} props.unit
 * @param {number} props.done
 * @param {boolean} props.needsPremium
 * @param {boolean} props.isOpen
 * @param {() => void} props.onToggle
 * @param {import('react').ReactNode} props.children Its lessons, drawn only while it is open.
 */
export function UnitCard({
  unit,
  done,
  needsPremium,
  isOpen,
  onToggle,
  children,
}) {
  const total = unit.lessonIds.length;
  const count = `${done} of ${total}`;
  return (
    <Card style={styles.card}>
      <Touchable
        label={unit.title}
        accessibilityHint={`${count} done${needsPremium ? '. Premium' : ''}`}
        aria-expanded={isOpen}
        onPress={onToggle}
        style={styles.head}
      >
        <Icon name={UNIT_ICONS[unit.id]} size={24} tone="accent" />
        <Fill style={styles.words}>
          <Row spread>
            <Text variant="label">{unit.title}</Text>
            <Row gap={4}>
              {needsPremium && (
                <Icon name="lock-closed" size={14} tone="muted" />
              )}
              <Text variant="caption" tone="muted">
                {needsPremium && done === 0 ? 'Premium' : count}
              </Text>
            </Row>
          </Row>
          <ProgressBar
            fraction={done / total}
            tone={done === total ? 'right' : 'accent'}
          />
        </Fill>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="muted" />
      </Touchable>
      {isOpen && children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, padding: 4 },
  head: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 10 },
  words: { gap: 6 },
});
