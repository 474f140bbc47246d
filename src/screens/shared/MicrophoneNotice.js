import { Linking, Platform } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/feedback/Notice';

const IS_PHONE = Platform.OS !== 'web';

/** @type {Record<import('../../redux/microphone/microphone').Fault, [string, string]>} */
const WORDS = {
  refused: [
    'The microphone is not allowed',
    IS_PHONE
      ? 'Allow it for Ear Training in your phone’s settings, and try again.'
      : 'Allow it for this site, beside your browser’s address bar, and try again.',
  ],
  missing: ['No microphone was found', 'Connect one, and try again.'],
  busy: [
    'The microphone is in use',
    'End the call or close the app that has it, and try again.',
  ],
  insecure: [
    'This page cannot use a microphone',
    'A browser allows one only over HTTPS or on localhost.',
  ],
  failed: ['The microphone stopped', 'Check it, and try again.'],
  silent: [
    'The microphone went silent',
    'It may be muted, or another app may have it. Check it, and try again.',
  ],
};

/**
 * Why the app cannot listen, and the way on.
 * @param {{fault: keyof typeof WORDS, cost: string}} props `cost` says what is not lost by it.
 */
export function MicrophoneNotice({ fault, cost }) {
  const [title, wayOn] = WORDS[fault];
  return (
    <>
      <Notice title={title} detail={`${wayOn} ${cost}`} icon="mic-off" />
      {fault === 'refused' && IS_PHONE && (
        <Button title="Open settings" onPress={() => Linking.openSettings()} />
      )}
    </>
  );
}
