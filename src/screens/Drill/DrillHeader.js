import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { ProgressBar } from '../../components/ProgressBar';
import { Fill, Row } from '../../components/Row';
import { Text } from '../../components/Text';

/**
 * @param {object} props
 * @param {import('../../redux/sessions/session').Session} props.session
 * @param {number} props.round From 0.
 * @param {() => void} props.onQuit
 */
export function DrillHeader({ session, round, onQuit }) {
  const { attempts, roundsPlanned } = session;
  return (
    <Row gap={8} style={styles.header}>
      <IconButton label="Quit" icon="close" onPress={onQuit} />
      <Fill style={styles.bar}>
        <ProgressBar fraction={attempts.length / roundsPlanned} />
      </Fill>
      <Text variant="caption" tone="muted" role="heading">
        Round {round + 1} of {roundsPlanned}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginLeft: -12 },
  bar: { marginRight: 6 },
});
