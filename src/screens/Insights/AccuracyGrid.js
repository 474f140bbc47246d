import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Heading } from '../../components/Heading';
import { Text } from '../../components/Text';
import { percent } from '../../components/format';
import { themedStyles } from '../../components/theme';
import { useIsLargeText } from '../../components/useIsLargeText';
import { getItem } from '../../redux/catalogue/catalogue';
import { TRAITS } from '../../redux/catalogue/tracks';
import { accuracyOf } from '../../redux/progress/accuracy';
import { traceOf } from '../../redux/progress/memory';
import { PASS_ACCURACY } from '../../redux/progress/tally';
import { TRACK_LOOKS } from '../tracks';
import { SecureMark } from './SecureMark';

const COLUMN_TITLES = {
  ascending: 'Up',
  descending: 'Down',
  harmonic: 'At once',
};
const SHAKY_ACCURACY = 0.6;

/**
 * The weaker a cell, the heavier its fill, so that it stands out without colour too.
 * @param {number | undefined} accuracy
 * @returns {'untried' | 'weak' | 'shaky' | 'solid'}
 */
function bandOf(accuracy) {
  if (accuracy === undefined) {
    return 'untried';
  }
  if (accuracy < SHAKY_ACCURACY) {
    return 'weak';
  }
  return accuracy < PASS_ACCURACY ? 'shaky' : 'solid';
}

/** @param {ReturnType<typeof bandOf>} band */
const inkOn = band =>
  band === 'weak' ? 'onFill' : band === 'untried' ? 'muted' : 'ink';

/**
 * A track's practised sounds against its directions.
 * @param {object} props
 * @param {import('../../redux/catalogue/tracks').Track} props.track
 * @param {import('../../redux/progress/practised').Practised[]} props.sounds
 * @param {import('../../redux/progress/memory').Memory} props.memory
 */
export function AccuracyGrid({ track, sounds, memory }) {
  const styles = useStyles();
  const modes = TRAITS[track].modes;
  // With large text, the cells go under the name.
  const isStacked = useIsLargeText();
  const nameStyle = isStacked ? styles.stackedName : styles.name;
  const cellStyle = isStacked ? styles.stackedCell : styles.cell;
  if (sounds.length === 0) {
    return null;
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={nameStyle}>
          <Heading>{TRACK_LOOKS[track].title}</Heading>
          <Text variant="caption" tone="muted">
            Over all answers
          </Text>
        </View>
        {modes.length > 1 &&
          modes.map(mode => (
            <View key={mode} aria-hidden style={cellStyle}>
              <Text variant="caption" tone="muted" centered>
                {COLUMN_TITLES[mode]}
              </Text>
            </View>
          ))}
      </View>
      {sounds.map(({ exercise, itemId: id, modes: scores }) => {
        const cells = modes.map(mode => {
          const accuracy = accuracyOf(scores[mode]);
          const figure = accuracy === undefined ? null : percent(accuracy);
          const { isSecure } = traceOf(memory, { exercise, itemId: id, mode });
          return { mode, figure, band: bandOf(accuracy), isSecure };
        });
        const inWords = cells.map(
          ({ mode, figure, isSecure }) =>
            `${mode} ${figure ?? 'not tried'}${isSecure ? ' and secure' : ''}`,
        );
        return (
          <View
            key={id}
            accessible
            role="img"
            aria-label={`${getItem(id).name}: ${inWords.join(', ')}`}
            style={styles.row}
          >
            <Text variant="caption" style={nameStyle}>
              {getItem(id).name}
            </Text>
            {cells.map(({ mode, figure, band, isSecure }) => (
              <View key={mode} style={[cellStyle, styles.filled, styles[band]]}>
                {isSecure && <SecureMark tone={inkOn(band)} />}
                <Text variant="captionBold" tone={inkOn(band)}>
                  {figure ?? '–'}
                </Text>
              </View>
            ))}
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  card: { gap: 4 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 4 },
  name: { flex: 1 },
  cell: { width: '20%' },
  stackedName: { width: '100%' },
  stackedCell: { flex: 1 },
  filled: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 2,
    paddingVertical: 7,
    borderRadius: 8,
  },
  untried: { backgroundColor: colors.background },
  solid: { backgroundColor: `${colors.right}26` },
  shaky: { backgroundColor: `${colors.warm}59` },
  weak: { backgroundColor: colors.wrong },
}));
