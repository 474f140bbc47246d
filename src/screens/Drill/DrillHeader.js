import { memo } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { Row } from '../../components/layout/Row';
import { Text } from '../../components/look/Text';
import { themedStyles } from '../../components/look/theme';
import { scoreOf } from '../../redux/sessions/session';

/** @typedef {import('../../redux/sessions/session').Session} Session */

/** With more rounds, gaps would leave no room for the marks. */
const MOST_SPACED_ROUNDS = 30;

/**
 * @param {Session} session
 * @returns {('ahead' | 'right' | 'partly' | 'wrong')[]}
 */
function outcomesOf({ attempts, roundsPlanned }) {
  const outcomes = Array(roundsPlanned).fill('ahead');
  for (const { round, correct } of attempts) {
    const outcome = correct ? 'right' : 'wrong';
    const isAgreed = ['ahead', outcome].includes(outcomes[round]);
    outcomes[round] = isAgreed ? outcome : 'partly';
  }
  return outcomes;
}

/** @param {{outcome: ReturnType<typeof outcomesOf>[number]}} props */
function RoundMark({ outcome }) {
  const styles = useStyles();
  return <View style={[styles.mark, styles[outcome]]} />;
}

/** An answer changes one mark of up to 100. */
const Mark = memo(RoundMark);

/**
 * A mark for each round: a block if right, and a dash if wrong.
 * @param {object} props
 * @param {Session} props.session
 * @param {number | null} props.round From 1, or null before the first.
 * @param {() => void} props.onQuit
 */
export function DrillHeader({ session, round, onQuit }) {
  const styles = useStyles();
  const { correct, answered } = scoreOf(session);
  const { roundsPlanned } = session;
  return (
    <Row gap={10} style={styles.header}>
      <IconButton label="Quit" icon="close" onPress={onQuit} />
      <Row
        accessible
        role="group"
        aria-label={`Score: ${correct} of ${answered}`}
        gap={roundsPlanned > MOST_SPACED_ROUNDS ? 0 : 2}
        style={styles.marks}
      >
        {outcomesOf(session).map((outcome, place) => (
          <Mark key={place} outcome={outcome} />
        ))}
      </Row>
      {round && (
        <Text variant="caption" tone="muted" role="heading">
          Round {round} of {roundsPlanned}
        </Text>
      )}
    </Row>
  );
}

const useStyles = themedStyles(colors => ({
  header: { marginLeft: -12 },
  marks: { flex: 1, minWidth: 56 },
  mark: { flex: 1, borderRadius: 3 },
  ahead: { height: 7, backgroundColor: colors.line },
  right: { height: 11, backgroundColor: colors.right },
  partly: { height: 7, backgroundColor: colors.warm },
  wrong: { height: 3, backgroundColor: colors.wrong },
}));
