import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Heading } from '../../components/Heading';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { getItem } from '../../redux/catalogue/catalogue';

/** @param {{missed: ReturnType<typeof import('../../redux/drill/missed').missedItems>}} props */
export function MissedList({ missed }) {
  return (
    <Card style={styles.card}>
      <Heading>Sounds missed</Heading>
      {missed.map(({ itemId, asked, missed: times, takenFor }) => (
        <View key={itemId} accessible style={styles.item}>
          <Row spread>
            <Text>{getItem(itemId).name}</Text>
            <Text variant="caption" tone="muted">
              Missed {times} of {asked}
            </Text>
          </Row>
          <ProgressBar fraction={times / asked} tone="warm" />
          <Text variant="caption" tone="muted">
            {takenFor.length > 0
              ? `Taken for ${takenFor.map(id => getItem(id).name).join(', ')}`
              : 'Skipped'}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 14 }, item: { gap: 5 } });
