import { Icon } from '../../components/look/Icon';
import { Row } from '../../components/layout/Row';
import { Text } from '../../components/look/Text';
import { SECURE_DAYS } from '../../redux/progress/memory';

/** @param {{tone?: import('../../components/look/theme').Tone}} props */
export const SecureMark = ({ tone }) => (
  <Icon name="shield-checkmark" size={12} tone={tone} />
);

export function SecureNote() {
  return (
    <Row gap={8}>
      <SecureMark />
      <Text variant="caption" tone="muted">
        Secure: a long run of right answers, over {SECURE_DAYS} days or more. A
        few misses close together undo it, and no weak sound is secure.
      </Text>
    </Row>
  );
}
