import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { capitalised } from '../../components/format';
import { GAP } from '../../components/theme';
import { useIsLargeText } from '../../components/useIsLargeText';
import { useIsShort } from '../../components/useIsShort';
import { getItem } from '../../redux/catalogue/catalogue';
import { TRAITS } from '../../redux/catalogue/tracks';
import { playPrompt } from '../../redux/drill/drillThunks';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { MutedNote } from '../SoundNotice';
import { TRACK_LOOKS } from '../tracks';
import { Speaker } from './Speaker';

/**
 * What is asked, or the way on from a pause.
 * @param {{question: import('../../redux/exercises/exercises').Question}} props
 */
export function Prompt({ question }) {
  const dispatch = useAppDispatch();
  const isUnavailable = useAppSelector(state => state.playback.unavailable);
  const isPaused = useAppSelector(state => state.drill.paused);
  const isMuted = useAppSelector(state => state.settings.volume === 0);
  const isShort = useIsShort();
  const isLargeText = useIsLargeText();
  const { track } = getItem(question.choices[0]);
  const replay = () => dispatch(playPrompt());

  return isPaused ? (
    <View style={styles.centre}>
      <Text variant="title">Paused</Text>
      <View style={styles.resume}>
        <Button title="Resume" icon="play" filled takesFocus onPress={replay} />
      </View>
    </View>
  ) : (
    <View style={styles.centre}>
      {!isUnavailable && !(isShort && isLargeText) && (
        <Speaker size={isShort ? 84 : 172} muted={isMuted} onPress={replay} />
      )}
      <Text variant="title" centered>
        Which {TRACK_LOOKS[track].noun}?
      </Text>
      <Text variant="caption" tone="muted">
        {TRAITS[track].modes.length > 1
          ? capitalised(question.mode)
          : `${question.steps.length} chords`}
      </Text>
      <MutedNote />
    </View>
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  resume: { minWidth: 180, marginTop: GAP },
});
