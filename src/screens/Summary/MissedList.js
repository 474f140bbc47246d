import { useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/layout/Card';
import { Heading } from '../../components/look/Heading';
import { Row } from '../../components/layout/Row';
import { Text } from '../../components/look/Text';
import { getItem } from '../../redux/catalogue/catalogue';
import { playComparison } from '../../redux/examples/examples';
import { useAppDispatch, useAppSelector } from '../../redux/app/hooks';
import { MutedNote, SoundNotice } from '../shared/SoundNotice';

/** @param {number} times */
const howOften = times => ['once', 'twice'][times - 1] ?? `${times} times`;

/** @param {{missed: ReturnType<typeof import('../../redux/drill/missed').missedSounds>}} props */
export function MissedList({ missed }) {
  const dispatch = useAppDispatch();
  const soundingId = useAppSelector(state => state.sound.sounding?.tag);
  const [tapped, setTapped] = useState('');
  const flexBasis = 120 * useWindowDimensions().fontScale;

  return (
    <Card style={styles.card}>
      <Heading>Sounds missed</Heading>
      <MutedNote />
      {missed.map(({ key, itemId, asked, missed: misses, confusions }) => (
        <View key={key} style={styles.sound}>
          <Row spread accessible>
            <Text
              variant="label"
              tone={
                tapped.startsWith(`${key} `) && soundingId === itemId
                  ? 'accent'
                  : 'ink'
              }
            >
              {getItem(itemId).name}
            </Text>
            <Text variant="caption" tone="muted">
              {confusions.length > 0 ? 'Missed' : 'Skipped'} {misses} of {asked}
            </Text>
          </Row>
          {confusions.map(({ target, answerId, times }) => {
            const pair = `${key} ${answerId}`;
            const heardId = pair === tapped ? soundingId : undefined;
            return (
              <View key={pair} style={styles.sound}>
                <Row spread style={styles.confusion}>
                  <Text
                    variant="caption"
                    tone={heardId === answerId ? 'accent' : 'muted'}
                    style={[styles.words, { flexBasis }]}
                  >
                    Taken for {getItem(answerId).name} {howOften(times)}
                  </Text>
                  <Button
                    title="Compare"
                    label={`Compare ${getItem(itemId).spoken} with ${getItem(answerId).spoken}`}
                    icon={heardId ? 'volume-high' : 'play'}
                    tone="accent"
                    wary
                    onPress={() => {
                      dispatch(playComparison(target, answerId));
                      setTapped(pair);
                    }}
                  />
                </Row>
                {pair === tapped && (
                  <SoundNotice retry="Tap Compare to try again." />
                )}
              </View>
            );
          })}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  sound: { gap: 4 },
  confusion: { rowGap: 4 },
  words: { flexGrow: 1 },
});
