import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/layout/Card';
import { Heading } from '../../components/look/Heading';
import { Link } from '../../components/controls/Link';
import { Row } from '../../components/layout/Row';
import { Text } from '../../components/look/Text';
import { familiesOf } from '../../redux/catalogue/groups';
import { offeredSounds } from '../../redux/presets/options';
import { SoundBoxes } from './SoundBoxes';
import { SoundGroup } from './SoundGroup';

const MOST_UNGROUPED = 12;

/**
 * @param {object} props
 * @param {import('../../redux/presets/selection').Selection} props.selection
 * @param {(chosen: string[]) => void} props.onChange
 */
export function SoundPicker({ selection, onChange }) {
  const { track, itemIds: chosen } = selection;
  const all = offeredSounds(selection);

  /** @type {import('./SoundBoxes').OnTick} */
  const tick = (ids, isTicked) =>
    onChange(
      all.filter(id => (ids.includes(id) ? isTicked : chosen.includes(id))),
    );

  return (
    <Card role="group" aria-label="Sounds" style={styles.card}>
      <Row spread>
        <View style={styles.status}>
          <Heading>Sounds</Heading>
          <Text variant="caption" tone="muted">
            {chosen.length} of {all.length} chosen
          </Text>
        </View>
        <Row gap={0}>
          {/* All the patterns at once would mix metres. */}
          {track !== 'rhythm' && (
            <Link
              title="All"
              label="All sounds"
              onPress={() => onChange(all)}
            />
          )}
          <Link title="None" onPress={() => onChange([])} />
        </Row>
      </Row>
      {all.length <= MOST_UNGROUPED ? (
        <SoundBoxes
          quality={selection.key === 'minor' ? 'minor' : 'major'}
          itemIds={all}
          chosen={chosen}
          onTick={tick}
        />
      ) : (
        familiesOf(track)
          .filter(group => all.includes(group.itemIds[0]))
          .map((group, place) => (
            <SoundGroup
              key={group.title}
              {...group}
              startsOpen={
                chosen.length > 0
                  ? group.itemIds.some(id => chosen.includes(id))
                  : place === 0
              }
              chosen={chosen}
              onTick={tick}
            />
          ))
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingVertical: 10 },
  status: { flexShrink: 1 },
});
