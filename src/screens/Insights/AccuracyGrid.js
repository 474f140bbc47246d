import { Fragment } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/look/Text';
import { percent } from '../../components/look/format';
import { themedStyles } from '../../components/look/theme';
import { useIsLargeText } from '../../components/layout/useIsLargeText';
import { modesOfTask } from '../../redux/catalogue/areas';
import { familiesOf } from '../../redux/catalogue/groups';
import { accuracyOf } from '../../redux/progress/accuracy';
import { isSecure as isCellSecure } from '../../redux/progress/secure';
import { PASS_ACCURACY } from '../../redux/progress/tally';
import { namesOf } from '../words/soundNames';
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
 * Sounds of one track in one exercise, by family, against its directions.
 * @param {object} props
 * @param {import('../../redux/progress/practised').Practised[]} props.sounds At least one.
 * @param {import('../../redux/progress/secure').Evidence} props.evidence
 */
export function AccuracyGrid({ sounds, evidence }) {
  const styles = useStyles();
  const [{ track }] = sounds;
  const modes = modesOfTask(sounds[0]);
  // With large text, the cells go under the name.
  const isStacked = useIsLargeText();
  const nameStyle = isStacked ? styles.stackedName : styles.name;
  const cellStyle = isStacked ? styles.stackedCell : styles.cell;
  const families = familiesOf(track)
    .map(({ title, itemIds }) => ({
      title,
      members: sounds.filter(sound => itemIds.includes(sound.itemId)),
    }))
    .filter(({ members }) => members.length > 0);

  /** @param {import('../../redux/progress/practised').Practised} sound */
  function rowOf(sound) {
    const { exercise, itemId } = sound;
    const cells = modes.map(mode => {
      const accuracy = accuracyOf(sound.modes[mode]);
      const figure = accuracy === undefined ? null : percent(accuracy);
      const isSecure = isCellSecure(evidence, { exercise, itemId, mode });
      // Its early misses stay in the figure, but no longer make it weak.
      const band = isSecure ? 'solid' : bandOf(accuracy);
      return { mode, figure, band, isSecure };
    });
    const inWords = cells.map(
      ({ mode, figure, isSecure }) =>
        `${modes.length > 1 ? `${mode} ` : ''}${figure ?? 'not tried'}${isSecure ? ' and secure' : ''}`,
    );
    return (
      <View
        key={itemId}
        accessible
        role="img"
        aria-label={`${namesOf(sound).spoken}: ${inWords.join(', ')}`}
        style={styles.row}
      >
        <Text variant="caption" style={nameStyle}>
          {namesOf({ itemId }).shown}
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
  }

  return (
    <View style={styles.grid}>
      <View style={styles.row}>
        <Text variant="caption" tone="muted" style={nameStyle}>
          Over all answers
        </Text>
        {modes.length > 1 &&
          modes.map(mode => (
            <View key={mode} aria-hidden style={cellStyle}>
              <Text variant="caption" tone="muted" centered>
                {COLUMN_TITLES[mode]}
              </Text>
            </View>
          ))}
      </View>
      {families.map(({ title, members }) => (
        <Fragment key={title}>
          {families.length > 1 && (
            <Text
              variant="captionBold"
              role="heading"
              aria-level={2}
              style={styles.family}
            >
              {title}
            </Text>
          )}
          {members.map(rowOf)}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  grid: { gap: 4 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 4 },
  family: { marginTop: 6 },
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
