import { StyleSheet } from 'react-native';
import { Announced } from './Announced';
import { Card } from '../layout/Card';
import { Icon } from '../look/Icon';
import { IconButton } from '../controls/IconButton';
import { Row } from '../layout/Row';
import { Text } from '../look/Text';
import { useColors } from '../look/theme';

/**
 * A banner that says what happened and what to do next.
 * @param {object} props
 * @param {string} props.title
 * @param {string} props.detail
 * @param {import('../look/Icon').IconName} [props.icon]
 * @param {import('../look/theme').Tone} [props.tone]
 * @param {() => void} [props.onDismiss]
 */
export function Notice({
  title,
  detail,
  icon = 'warning',
  tone = 'warm',
  onDismiss,
}) {
  return (
    <Card style={[styles.card, { borderColor: useColors()[tone] }]}>
      <Row>
        <Icon name={icon} size={22} tone={tone} />
        <Announced message={`${title}. ${detail}`} style={styles.words}>
          <Text variant="label">{title}</Text>
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        </Announced>
        {onDismiss && (
          <IconButton label="Dismiss" icon="close" onPress={onDismiss} />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12 },
  words: { flex: 1, gap: 2 },
});
