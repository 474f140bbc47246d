import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/layout/Card';
import { Disc } from '../../components/look/Disc';
import { Heading } from '../../components/look/Heading';
import { Link } from '../../components/controls/Link';
import { Fill } from '../../components/layout/Row';
import { Text } from '../../components/look/Text';
import { Touchable } from '../../components/controls/Touchable';
import { plural } from '../../components/look/format';
import { useAppDispatch } from '../../redux/app/hooks';
import { playComparison } from '../../redux/examples/examples';
import { confusionsOf, modeOfConfusion } from '../../redux/progress/weakSpots';
import { MutedNote, SoundNotice } from '../shared/SoundNotice';
import { listKeyOf, namesOf } from '../words/soundNames';
import { useShownSelector } from '../shared/useShownSelector';

const SHOWN_AT_FIRST = 4;
/** There can be hundreds. */
const SHOWN_NEXT = 20;

/** @param {{practised: import('../../redux/progress/practised').Practised[]}} props */
export function Confusions({ practised }) {
  const dispatch = useAppDispatch();
  const soundingId = useShownSelector(state => state.sound.sounding?.tag);
  const [tapped, setTapped] = useState('');
  const [count, setCount] = useState(SHOWN_AT_FIRST);
  const confusions = useMemo(() => confusionsOf(practised), [practised]);
  const shown = confusions.slice(0, count);
  const left = confusions.length - shown.length;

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
        const key = `${listKeyOf(asked)} ${answerId}`;
        const [sound, answer] = [asked, { itemId: answerId }].map(namesOf);
        const heardId = key === tapped ? soundingId : undefined;
        return (
          <Touchable
            key={key}
            label={`${sound.spoken}, taken for ${answer.spoken} ${plural(times, 'time')}. Play both`}
            onPress={() => {
              const mode = modeOfConfusion(asked, answerId);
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
                {sound.shown}
              </Text>
              <Text
                variant="caption"
                tone={heardId === answerId ? 'accent' : 'muted'}
              >
                taken for {answer.shown}
              </Text>
            </Fill>
            <Text tone="muted">{times}×</Text>
          </Touchable>
        );
      })}
      {left > 0 && (
        <Link
          title={
            left > SHOWN_NEXT
              ? `Show ${SHOWN_NEXT} more of ${left} confusions`
              : 'Show all confusions'
          }
          onPress={() => setCount(count + SHOWN_NEXT)}
        />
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
