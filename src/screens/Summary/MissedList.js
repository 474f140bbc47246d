import { useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Row } from '../../components/layout/Row';
import { Text } from '../../components/look/Text';
import { isSung } from '../../redux/catalogue/areas';
import { getItem } from '../../redux/catalogue/catalogue';
import { playComparison } from '../../redux/examples/examples';
import { useAppDispatch, useAppSelector } from '../../redux/app/hooks';
import { MutedNote, SoundNotice } from '../shared/SoundNotice';
import { namesOf } from '../words/soundNames';

/** @param {number} times */
const howOften = times => ['once', 'twice'][times - 1] ?? `${times} times`;

/** @param {{missed: ReturnType<typeof import('../../redux/drill/missed').missedSounds>}} props */
export function MissedList({ missed }) {
  const dispatch = useAppDispatch();
  const soundingId = useAppSelector(state => state.sound.sounding?.tag);
  const [tapped, setTapped] = useState('');
  /** @param {string} itemId In a set, it may have been missed in two exercises. */
  const isRepeated = itemId =>
    missed.filter(each => each.itemId === itemId).length > 1;
  const flexBasis = 120 * useWindowDimensions().fontScale;

  return (
    <>
      <MutedNote />
      {missed.map(
        ({ key, itemId, exercise, asked, missed: misses, confusions }) => (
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
                {
                  namesOf({
                    itemId,
                    exercise: isRepeated(itemId) ? exercise : undefined,
                  }).shown
                }
              </Text>
              <Text variant="caption" tone="muted">
                {confusions.length > 0 ||
                isSung({ exercise }) ||
                getItem(itemId).pattern
                  ? 'Missed'
                  : 'Skipped'}{' '}
                {misses} of {asked}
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
                      {isSung({ exercise }) ? 'Sung as' : 'Taken for'}{' '}
                      {namesOf({ itemId: answerId }).shown} {howOften(times)}
                    </Text>
                    <View style={styles.compare}>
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
                    </View>
                  </Row>
                  {pair === tapped && (
                    <SoundNotice retry="Tap Compare to try again." />
                  )}
                </View>
              );
            })}
          </View>
        ),
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sound: { gap: 4 },
  confusion: { rowGap: 4 },
  compare: { minWidth: 120 },
  words: { flexGrow: 1 },
});
