import { View } from 'react-native';
import { Icon } from '../../components/look/Icon';
import { Fill } from '../../components/layout/Row';
import { Text } from '../../components/look/Text';
import { Touchable } from '../../components/controls/Touchable';
import { themedStyles } from '../../components/look/theme';
import { useIsLargeText } from '../../components/layout/useIsLargeText';
import { playTune } from '../../redux/examples/examples';
import { tagOfTune } from '../../redux/examples/tuneSound';
import { useAppDispatch } from '../../redux/app/hooks';
import { useSoundingEvent } from './useSound';

/** @typedef {import('../../redux/catalogue/tunes').Tune} Tune */

const CONTOUR_HEIGHT = 30;
const NOTE_HEIGHT = 6;

/**
 * The tune's rise and fall. The interval's two notes are thicker and lit, and
 * the others darken as they are played.
 * @param {{tune: Tune}} props
 */
function Contour({ tune }) {
  const styles = useStyles();
  const sounding = useSoundingEvent();
  const reached = sounding?.tag === tagOfTune(tune) ? sounding.index : -1;
  const pitches = tune.notes.map(Number);
  const [low, high] = [Math.min(...pitches), Math.max(...pitches)];
  const perSemitone = (CONTOUR_HEIGHT - NOTE_HEIGHT) / (high - low);
  return (
    <View style={styles.contour}>
      {tune.notes.map((note, place) => (
        <View
          key={place}
          style={[
            styles.beat,
            note !== null && [
              { marginTop: (high - note) * perSemitone },
              place <= reached ? styles.played : styles.waiting,
              tune.pair.includes(place) && styles.pair,
            ],
          ]}
        />
      ))}
    </View>
  );
}

/**
 * Plays a tune so that its marked pair is the interval over a root.
 * @param {{tune: Tune, rootMidi: number, note?: string}} props `note` follows the composer.
 */
export function TuneButton({ tune, rootMidi, note = '' }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isLargeText = useIsLargeText();
  const [first, second] = tune.pair.map(
    place =>
      tune.notes.slice(0, place + 1).filter(each => each !== null).length,
  );
  const where = tune.where ? ` of ${tune.where}` : '';
  const detail = `${tune.by}: notes ${first} and ${second}${where}${note}`;
  return (
    <Touchable
      label={`Play ${tune.title}, ${detail}`}
      onPress={() => dispatch(playTune(tune, rootMidi))}
      style={styles.button}
    >
      <Icon name="musical-notes" size={18} tone="accent" />
      <Fill style={styles.words}>
        <Text variant="captionBold" tone="accent">
          {tune.title}
        </Text>
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      </Fill>
      {!isLargeText && <Contour tune={tune} />}
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.line,
  },
  words: { gap: 0 },
  contour: { flexDirection: 'row', gap: 1, width: 64, height: CONTOUR_HEIGHT },
  beat: { flex: 1, height: 3, borderRadius: 2 },
  waiting: { backgroundColor: `${colors.muted}66` },
  played: { backgroundColor: colors.ink },
  pair: { height: NOTE_HEIGHT, backgroundColor: colors.accent },
}));
