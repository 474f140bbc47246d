import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card } from '../../components/layout/Card';
import { EvenGrid } from '../../components/layout/EvenGrid';
import { GAP } from '../../components/look/theme';
import { Icon } from '../../components/look/Icon';
import { Row } from '../../components/layout/Row';
import { Text } from '../../components/look/Text';
import { Touchable } from '../../components/controls/Touchable';
import { percent, plural } from '../../components/look/format';
import { AREAS, idsOfArea } from '../../redux/catalogue/areas';
import { selectAreaAccuracy } from '../../redux/progress/progressSelectors';
import { AREA_LOOKS } from '../words/areas';
import { useNeedsPremium } from '../shared/useNeedsPremium';
import { useShownSelector } from '../shared/useShownSelector';

/** @typedef {import('../../redux/catalogue/areas').Area} Area */
/** @typedef {{onOpen: (area: Area) => void, onLocked: () => void}} Ways */

/** The narrowest screen on which Progressions fits a third of a row. */
const THREE_TILES_WIDTH = 360;
const TWO_TILES_WIDTH = 264;

/** @param {Ways & {area: Area, isNarrow: boolean}} props */
function Tile({ area, isNarrow, onOpen, onLocked }) {
  const { title, icon, holds } = AREA_LOOKS[area];
  const itemIds = idsOfArea(area);
  const isPremiumOnly = useNeedsPremium()({ itemIds });
  const standing = useShownSelector(state => {
    const { accuracy } = selectAreaAccuracy(state)[AREAS.indexOf(area)];
    return accuracy === undefined
      ? (holds ?? plural(itemIds.length, 'sound'))
      : `${percent(accuracy)} right`;
  });
  const note = isPremiumOnly ? 'Premium' : standing;
  return (
    <Touchable
      label={`${title}, ${note}`}
      onPress={() => (isPremiumOnly ? onLocked() : onOpen(area))}
      style={styles.tile}
    >
      <Card style={styles.card}>
        <Row spread style={styles.icons}>
          <Icon name={icon} size={20} tone="accent" />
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

/** Cadences are a tap further, in Custom, so that the tiles fill their rows. */
const TILED = AREAS.filter(area => area !== 'cadence');

/** @param {Ways} props */
export function AreaTiles(props) {
  const { width, fontScale } = useWindowDimensions();
  const room = width / fontScale;
  const columns =
    room >= THREE_TILES_WIDTH ? 3 : room >= TWO_TILES_WIDTH ? 2 : 1;
  return (
    <EvenGrid columns={columns} gap={GAP}>
      {TILED.map(area => (
        <Tile key={area} area={area} isNarrow={columns === 3} {...props} />
      ))}
    </EvenGrid>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  card: {
    flexGrow: 1,
    gap: 1,
    paddingLeft: 8,
    paddingRight: 3,
    paddingVertical: 7,
  },
  icons: { paddingRight: 5 },
  title: { marginTop: 'auto' },
  narrow: { fontSize: 13.5, lineHeight: 18, letterSpacing: -0.2 },
});
