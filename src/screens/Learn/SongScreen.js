import { useMemo } from 'react';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/layout/Card';
import { BackHeader, Screen } from '../../components/layout/Screen';
import { Text } from '../../components/look/Text';
import { capitalised } from '../../components/look/format';
import { useAppDispatch, useAppSelector } from '../../redux/app/hooks';
import { getSong } from '../../redux/catalogue/songbook';
import { playSong, songExample } from '../../redux/examples/examples';
import { keyOf } from '../../redux/exercises/keyFrame';
import { MutedNote, SoundNotice } from '../shared/SoundNotice';
import { Staff } from '../shared/staff/Staff';
import { useLitEvent, useSilenceOnLeaving } from '../shared/useSound';
import { useNames } from '../words/names';

/** @param {import('../../navigation/routes').ScreenProps<'Song'>} props */
export function SongScreen({ navigation, route }) {
  const dispatch = useAppDispatch();
  const names = useNames();
  const song = getSong(route.params.songId);
  const tempoBpm = useAppSelector(state => state.settings.tempoBpm);
  const passage = useMemo(() => songExample(song, tempoBpm), [song, tempoBpm]);
  const key = keyOf({ passage });
  useSilenceOnLeaving();
  return (
    <Screen
      header={<BackHeader title={song.title} onBack={navigation.goBack} />}
      footer={
        <Button
          title="Play"
          icon="play"
          filled
          onPress={() => dispatch(playSong(song))}
        />
      }
    >
      <SoundNotice retry="Tap Play to try again." />
      <MutedNote />
      <Card>
        <Text variant="label">
          {capitalised(song.by)} · {song.from}, by {song.year}
        </Text>
        <Text variant="caption" tone="muted">
          Its opening in {names.key(key)}, with each note’s degree. Level{' '}
          {song.level} of real tunes.
        </Text>
        <Staff
          passage={passage}
          marks={passage.events.map(event =>
            event.degree ? { label: names.label(event) } : undefined,
          )}
          lit={useLitEvent(song.id)}
        />
      </Card>
    </Screen>
  );
}
