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
 * @param {number} props.passed
 * @param {boolean} props.isOpen
 * @param {() => void} props.onToggle
 * @param {import('react').ReactNode} props.children Its lessons, drawn only while it is open.
 */
export function UnitCard({ unit, passed, isOpen, onToggle, children }) {
  const total = unit.lessonIds.length;
  const count = `${passed} of ${total}`;
  return (
    <Card style={styles.card}>
      <Touchable
        label={unit.title}
        accessibilityHint={`${count} passed`}
        aria-expanded={isOpen}
        onPress={onToggle}
        style={styles.head}
      >
        <Icon name={UNIT_ICONS[unit.id]} size={24} tone="accent" />
        <Fill style={styles.words}>
          <Row spread>
            <Text variant="label">{unit.title}</Text>
            <Text variant="caption" tone="muted">
              {count}
            </Text>
          </Row>
          <ProgressBar
            fraction={passed / total}
            tone={passed === total ? 'right' : 'accent'}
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
