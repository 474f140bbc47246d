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
import { TRAITS } from '../../redux/catalogue/tracks';
import { playPrompt } from '../../redux/drill/drillThunks';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { MutedNote, SoundNotice } from '../SoundNotice';
import { TRACK_LOOKS } from '../tracks';
import { ResultCard } from './ResultCard';
import { Speaker } from './Speaker';

/**
 * The space above the answers: the question, the pause or the result. Its size
 * does not follow its content, so that the answers stay put.
 * @param {object} props
 * @param {import('../../redux/exercises/exercises').Question} props.question
 * @param {import('../../redux/sessions/session').Attempt[] | null} props.result
 */
export function Stage({ question, result }) {
  const dispatch = useAppDispatch();
  const isUnavailable = useAppSelector(state => state.playback.unavailable);
  const paused = useAppSelector(state => state.drill.paused);
  const isMuted = useAppSelector(state => state.settings.volume === 0);
  const isShort = useIsShort();
  const { track } = getItem(question.choices[0]);
  const isLargeText = useIsLargeText();
  const { fontScale } = useWindowDimensions();
  const flexBasis = (isShort ? 200 : 270) * fontScale;
  const replay = () => dispatch(playPrompt());

  return (
    <View style={[styles.stage, { flexBasis }, isLargeText && styles.large]}>
      <ScrollView
        key={result?.[0].id}
        nestedScrollEnabled
        style={StyleSheet.absoluteFill}
        contentContainerStyle={styles.content}
      >
        <SoundNotice retry="Tap Replay to try again." />
        {result ? (
          <ResultCard question={question} attempt={result[0]} />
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
              Which {TRACK_LOOKS[track].noun}?
            </Text>
            <Text variant="caption" tone="muted">
              {TRAITS[track].modes.length > 1
                ? capitalised(question.mode)
                : `${question.steps.length} chords`}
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
