import { StyleSheet } from 'react-native';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { percent, plural } from '../../components/format';
import { useIsShort } from '../../components/useIsShort';
import { idsOfTrack } from '../../redux/catalogue/catalogue';
import { TRACKS } from '../../redux/catalogue/tracks';
import { selectTrackAccuracy } from '../../redux/progress/progressSelectors';
import { TRACK_LOOKS } from '../tracks';
import { useNeedsPremium } from '../useNeedsPremium';
import { useShownSelector } from '../useShownSelector';

/** @typedef {import('../../redux/catalogue/tracks').Track} Track */
/** @typedef {{onOpen: (track: Track) => void, onLocked: () => void}} Ways */

/** @param {Ways & {track: Track}} props */
function Tile({ track, onOpen, onLocked }) {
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
    >
      <Card style={isShort ? styles.short : styles.tall}>
        <Row spread>
          <Icon name={icon} size={24} tone="accent" />
          {isPremiumOnly && <Icon name="lock-closed" size={16} tone="muted" />}
        </Row>
        <Text variant="label">{title}</Text>
        <Text variant="caption" tone="muted">
          {note}
        </Text>
      </Card>
    </Touchable>
  );
}

/** @param {Ways} props */
export function TrackTiles(props) {
  return (
    <ButtonRow minWidth={132} columns={2}>
      {TRACKS.map(track => (
        <Tile key={track} track={track} {...props} />
      ))}
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  short: { gap: 2, paddingVertical: 10 },
  tall: { gap: 2, paddingVertical: 14 },
});
