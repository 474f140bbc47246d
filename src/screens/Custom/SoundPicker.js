import { StyleSheet, View } from 'react-native';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { Heading } from '../../components/Heading';
import { Icon } from '../../components/Icon';
import { Link } from '../../components/Link';
import { Problem } from '../../components/Problem';
import { Fill, Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getItem, idsOfTrack } from '../../redux/catalogue/catalogue';
import { toggled } from '../../redux/presets/selection';
import { TRACK_LOOKS } from '../tracks';

/**
 * @param {object} props
 * @param {import('../../redux/catalogue/tracks').Track} props.track
 * @param {string[]} props.chosen
 * @param {string | null} props.problem
 * @param {(chosen: string[]) => void} props.onChange
 */
export function SoundPicker({ track, chosen, problem, onChange }) {
  const isWide = TRACK_LOOKS[track].length === 'phrase';
  const all = idsOfTrack(track);
  return (
    <Card role="group" aria-label="Sounds" style={styles.card}>
      <Row spread>
        <View style={styles.status}>
          <Heading>Sounds</Heading>
          <Problem>{problem}</Problem>
          {!problem && (
            <Text variant="caption" tone="muted">
              {chosen.length} of {all.length} chosen
            </Text>
          )}
        </View>
        <Row gap={0}>
          <Link title="All" label="All sounds" onPress={() => onChange(all)} />
          <Link title="None" onPress={() => onChange([])} />
        </Row>
      </Row>
      <ButtonRow minWidth={isWide ? 200 : 120} columns={2} rowGap={0}>
        {all.map(getItem).map(({ id, spoken, name, abbrev }) => {
          const isChosen = chosen.includes(id);
          return (
            <Touchable
              key={id}
              role="checkbox"
              label={spoken}
              aria-checked={isChosen}
              onPress={() => onChange(toggled(all, chosen, id))}
              style={styles.sound}
            >
              <Icon
                name={isChosen ? 'checkbox' : 'square-outline'}
                size={24}
                tone={isChosen ? 'accent' : 'muted'}
              />
              <Fill>
                <Text style={styles.name}>{name}</Text>
                {isWide && (
                  <Text variant="caption" tone="muted">
                    {abbrev}
                  </Text>
                )}
              </Fill>
            </Touchable>
          );
        })}
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingVertical: 10 },
  status: { flexShrink: 1 },
  sound: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { fontSize: 15, lineHeight: 19 },
});
