import { StyleSheet, useWindowDimensions } from 'react-native';
import { ButtonRow } from '../../components/layout/ButtonRow';
import { Card } from '../../components/layout/Card';
import { Icon } from '../../components/look/Icon';
import { Row } from '../../components/layout/Row';
import { Text } from '../../components/look/Text';
import { Touchable } from '../../components/controls/Touchable';
import { percent, plural } from '../../components/look/format';
import { useIsShort } from '../../components/layout/useIsShort';
import { idsOfTrack } from '../../redux/catalogue/catalogue';
import { TRACKS } from '../../redux/catalogue/tracks';
import { selectTrackAccuracy } from '../../redux/progress/progressSelectors';
import { TRACK_LOOKS } from '../words/tracks';
import { useNeedsPremium } from '../shared/useNeedsPremium';
import { useShownSelector } from '../shared/useShownSelector';

/** @typedef {import('../../redux/catalogue/tracks').Track} Track */
/** @typedef {{onOpen: (track: Track) => void, onLocked: () => void}} Ways */

/** The narrowest screen on which Progressions fits a third of a row. */
const THREE_TILES_WIDTH = 360;

/** @param {Ways & {track: Track, isNarrow: boolean}} props */
function Tile({ track, isNarrow, onOpen, onLocked }) {
  const { title, icon } = TRACK_LOOKS[track];
  const itemIds = idsOfTrack(track);
  const isPremiumOnly = useNeedsPremium()({ itemIds });
  const standing = useShownSelector(state => {
    const { accuracy } = selectTrackAccuracy(state)[TRACKS.indexOf(track)];
    return accuracy === undefined
      ? plural(itemIds.length, 'sound')
      : `${percent(accuracy)} right`;
  });
  const isShort = useIsShort();
  const note = isPremiumOnly ? 'Premium' : standing;
  return (
    <Touchable
      label={`${title}, ${note}`}
      onPress={() => (isPremiumOnly ? onLocked() : onOpen(track))}
      style={styles.tile}
    >
      <Card style={[styles.card, isShort && styles.short]}>
        <Row spread style={styles.icons}>
          <Icon name={icon} size={24} tone="accent" />
          {isPremiumOnly && <Icon name="lock-closed" size={16} tone="muted" />}
        </Row>
        <Text variant="label" style={[styles.title, isNarrow && styles.narrow]}>
          {title}
        </Text>
        <Text variant="caption" tone="muted">
          {note}
        </Text>
      </Card>
    </Touchable>
  );
}

const TILED = TRACKS.filter(track => !TRACK_LOOKS[track].isUntiled);

/** @param {Ways} props */
export function TrackTiles(props) {
  const { width, fontScale } = useWindowDimensions();
  const columns = width >= THREE_TILES_WIDTH * fontScale ? 3 : 2;
  return (
    <ButtonRow minWidth={columns === 3 ? 96 : 132} columns={columns}>
      {TILED.map(track => (
        <Tile key={track} track={track} isNarrow={columns === 3} {...props} />
      ))}
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  card: {
    flexGrow: 1,
    gap: 2,
    paddingLeft: 9,
    paddingRight: 2,
    paddingVertical: 12,
  },
  icons: { paddingRight: 8 },
  short: { paddingVertical: 8 },
  title: { marginTop: 'auto' },
  narrow: { fontSize: 14, lineHeight: 18, letterSpacing: -0.2 },
});
