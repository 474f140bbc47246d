import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { capitalised } from '../../components/format';
import { GAP } from '../../components/theme';
import { useIsShort } from '../../components/useIsShort';
import { playPrompt } from '../../redux/drill/drillThunks';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { ResultCard } from './ResultCard';
import { Speaker } from './Speaker';

/**
 * The space above the answers: the question, the pause or the result.
 * @param {object} props
 * @param {import('../../redux/catalogue/catalogue').Mode} props.mode
 * @param {import('../../redux/drill/session').Attempt | undefined} props.result
 * @param {boolean} props.paused
 */
export function Stage({ mode, result, paused }) {
  const dispatch = useAppDispatch();
  const isUnavailable = useAppSelector(state => state.playback.unavailable);
  const isMuted = useAppSelector(state => state.settings.volume === 0);
  const isShort = useIsShort();
  // Room for the result is kept from the start, so that the answers stay put.
  const minHeight =
    (isShort ? 208 : 250) * useWindowDimensions().fontScale ** 1.1;
  const replay = () => dispatch(playPrompt());

  return (
    <View style={[styles.stage, { minHeight }]}>
      {isUnavailable && (
        <Notice
          title="Sound unavailable"
          detail="A call or another app may be using the speaker. Tap Replay to try again."
          icon="volume-mute"
        />
      )}
      {result ? (
        <ResultCard attempt={result} />
      ) : paused ? (
        <View style={styles.centre}>
          <Text variant="title">Paused</Text>
          <View style={styles.resume}>
            <Button title="Resume" icon="play" filled onPress={replay} />
          </View>
        </View>
      ) : (
        <View style={styles.centre}>
          {!isUnavailable && (
            <Speaker
              size={isShort ? 108 : 172}
              muted={isMuted}
              onPress={replay}
            />
          )}
          <Text variant="title" centered>
            Which interval?
          </Text>
          <Text variant="caption" tone="muted">
            {capitalised(mode)}
          </Text>
          {isMuted && (
            <Text variant="caption" tone="warm" centered>
              Volume is 0. Turn it up in Settings.
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, gap: GAP },
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  resume: { minWidth: 180, marginTop: GAP },
});
