import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Disc } from '../../components/Disc';
import { Heading } from '../../components/Heading';
import { Link } from '../../components/Link';
import { Fill } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { plural } from '../../components/format';
import { getItem } from '../../redux/catalogue/catalogue';
import { useAppDispatch } from '../../redux/hooks';
import { playComparison } from '../../redux/examples/examples';
import { confusionsOf, weakestMode } from '../../redux/progress/weakSpots';
import { MutedNote, SoundNotice } from '../SoundNotice';
import { useShownSelector } from '../useShownSelector';

const SHOWN_AT_FIRST = 4;

/** @param {{practised: import('../../redux/progress/practised').Practised[]}} props */
export function Confusions({ practised }) {
  const dispatch = useAppDispatch();
  const soundingId = useShownSelector(state => state.playback.sounding?.tag);
  const [tapped, setTapped] = useState('');
  const [showsAll, setShowsAll] = useState(false);
  const confusions = confusionsOf(practised);
  const shown = showsAll ? confusions : confusions.slice(0, SHOWN_AT_FIRST);

  return (
    <Card style={styles.card}>
      <Heading>Confusions</Heading>
      <Text variant="caption" tone="muted">
        {confusions.length > 0
          ? 'Tap one to hear the sound, then what you took it for.'
          : 'None yet. The sounds that you take for each other will show here.'}
      </Text>
      <SoundNotice retry="Tap the pair to try again." />
      <MutedNote />
      {shown.map(({ sound: asked, answerId, times }) => {
        const { itemId } = asked;
        const key = `${itemId} ${answerId}`;
        const [sound, answer] = [itemId, answerId].map(id => getItem(id).name);
        const heardId = key === tapped ? soundingId : undefined;
        return (
          <Touchable
            key={key}
            label={`${sound}, taken for ${answer} ${plural(times, 'time')}. Play both`}
            onPress={() => {
              const mode = weakestMode(asked);
              dispatch(playComparison({ itemId, mode }, answerId));
              setTapped(key);
            }}
            style={styles.row}
          >
            <Disc
              icon={heardId ? 'volume-high' : 'play'}
              fill={heardId ? 'accent' : 'line'}
              tone={heardId ? 'onFill' : 'accent'}
              size={36}
            />
            <Fill>
              <Text
                variant="label"
                tone={heardId === itemId ? 'accent' : 'ink'}
              >
                {sound}
              </Text>
              <Text
                variant="caption"
                tone={heardId === answerId ? 'accent' : 'muted'}
              >
                taken for {answer}
              </Text>
            </Fill>
            <Text tone="muted">{times}×</Text>
          </Touchable>
        );
      })}
      {shown.length < confusions.length && (
        <Link title="Show all confusions" onPress={() => setShowsAll(true)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 3,
  },
});
