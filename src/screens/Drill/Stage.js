import {
  ScrollView,
  StyleSheet,
  View,
  useWindowDimensions,
} from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { capitalised } from '../../components/format';
import { GAP } from '../../components/theme';
import { useIsLargeText } from '../../components/useIsLargeText';
import { useIsShort } from '../../components/useIsShort';
import { getItem } from '../../redux/catalogue/catalogue';
import { playPrompt } from '../../redux/drill/drillThunks';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { MutedNote, SoundNotice } from '../SoundNotice';
import { ResultCard } from './ResultCard';
import { Speaker } from './Speaker';

/**
 * The space above the answers: the question, the pause or the result. Its size
 * does not follow its content, so that the answers stay put.
 * @param {object} props
 * @param {import('../../redux/exercises/notes').Prompt} props.prompt
 * @param {import('../../redux/drill/session').Attempt | undefined} props.result
 * @param {boolean} props.paused
 */
export function Stage({ prompt, result, paused }) {
  const dispatch = useAppDispatch();
  const isUnavailable = useAppSelector(state => state.playback.unavailable);
  const isMuted = useAppSelector(state => state.settings.volume === 0);
  const isShort = useIsShort();
  const { track, voicings } = getItem(prompt.itemId);
  const isLargeText = useIsLargeText();
  const { fontScale } = useWindowDimensions();
  const flexBasis = (isShort ? 200 : 270) * fontScale;
  const replay = () => dispatch(playPrompt());

  return (
    <View style={[styles.stage, { flexBasis }, isLargeText && styles.large]}>
      <ScrollView
        key={result?.id}
        nestedScrollEnabled
        style={StyleSheet.absoluteFill}
        contentContainerStyle={styles.content}
      >
        <SoundNotice retry="Tap Replay to try again." />
        {result ? (
          <ResultCard attempt={result} />
        ) : paused ? (
          <View style={styles.centre}>
            <Text variant="title">Paused</Text>
            <View style={styles.resume}>
              <Button
                title="Resume"
                icon="play"
                filled
                takesFocus
                onPress={replay}
              />
            </View>
          </View>
        ) : (
          <View style={styles.centre}>
            {!isUnavailable && !(isShort && isLargeText) && (
              <Speaker
                size={isShort ? 84 : 172}
                muted={isMuted}
                onPress={replay}
              />
            )}
            <Text variant="title" centered>
              Which {track}?
            </Text>
            <Text variant="caption" tone="muted">
              {voicings
                ? `${voicings.length} chords`
                : capitalised(prompt.mode)}
            </Text>
            <MutedNote />
          </View>
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  // It gives way long before the answers do.
  stage: { flexGrow: 1, flexShrink: 1000, minHeight: 132 },
  large: { minHeight: '50%' },
  content: { flexGrow: 1, gap: GAP },
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  resume: { minWidth: 180, marginTop: GAP },
});
