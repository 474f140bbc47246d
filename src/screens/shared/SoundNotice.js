import { Notice } from '../../components/feedback/Notice';
import { Text } from '../../components/look/Text';
import { useAppSelector } from '../../redux/app/hooks';

/**
 * Shows while sound fails to start.
 * @param {{retry: string}} props `retry` says how to try again on this screen.
 */
export function SoundNotice({ retry }) {
  return (
    useAppSelector(state => state.sound.unavailable) && (
      <Notice
        title="Sound unavailable"
        detail={`A call or another app may be using the speaker. ${retry}`}
        icon="volume-mute"
      />
    )
  );
}

/** Shows while the app's own volume would make a sound seem broken. */
export function MutedNote() {
  return (
    useAppSelector(state => state.settings.volume === 0) && (
      <Text variant="caption" tone="warm" centered>
        Volume is 0. Turn it up in Settings.
      </Text>
    )
  );
}
