import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Text } from '../../components/look/Text';
import { GAP } from '../../components/look/theme';
import { useIsLargeText } from '../../components/layout/useIsLargeText';
import { useIsShort } from '../../components/layout/useIsShort';
import { playPrompt } from '../../redux/drill/listening';
import { useAppDispatch, useAppSelector } from '../../redux/app/hooks';
import { MutedNote } from '../shared/SoundNotice';
import { Speaker } from './Speaker';

/**
 * What is asked, or the way on from a pause.
 * @param {object} props
 * @param {string} props.title
 * @param {string} props.detail
 * @param {boolean} [props.sharesStage] With what the learner enters, which shows what is asked too.
 * @param {boolean} [props.isSmall] Its speaker leaves room for something large below.
 * @param {boolean} [props.isPlain] Words alone, with no speaker.
 */
export function Prompt({ title, detail, sharesStage, isSmall, isPlain }) {
  const dispatch = useAppDispatch();
  const isUnavailable = useAppSelector(state => state.sound.unavailable);
  const isPaused = useAppSelector(state => state.drill.paused);
  const isMuted = useAppSelector(state => state.settings.volume === 0);
  const isShort = useIsShort();
  const isLargeText = useIsLargeText();
  const isCramped = sharesStage
    ? isShort || isLargeText
    : isShort && (isLargeText || isSmall);
  const lacksRoomForTitle = sharesStage && isShort && isLargeText;
  const lacksRoomForDetail = isPlain && isShort && isLargeText;
  const replay = () => dispatch(playPrompt());

  return isPaused ? (
    <View style={styles.centre}>
      <Text variant="title">Paused</Text>
      <View style={styles.resume}>
        <Button title="Resume" icon="play" filled takesFocus onPress={replay} />
      </View>
    </View>
  ) : (
    <View style={[styles.centre, isCramped && styles.cramped]}>
      {!isUnavailable && !isCramped && !isPlain && (
        <Speaker
          size={isShort || sharesStage || isSmall ? 84 : 172}
          muted={isMuted}
          onPress={replay}
        />
      )}
      {!lacksRoomForTitle && (
        <Text
          variant={isCramped && isLargeText ? 'captionBold' : 'title'}
          centered
        >
          {title}
        </Text>
      )}
      {!lacksRoomForDetail && (
        <Text variant="caption" tone="muted" centered>
          {detail}
        </Text>
      )}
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
  cramped: { gap: 0 },
  resume: { minWidth: 180, marginTop: GAP },
});
