import { Button } from '../../../components/controls/Button';
import { useAppDispatch, useAppSelector } from '../../../redux/app/hooks';
import { openMicrophone } from '../../../redux/drill/singing/microphoneThunks';
import { VOICE_CENTRES } from '../../../redux/settings/settingsSlice';
import { Listening } from './Listening';
import { VoiceLine } from './VoiceLine';

/** The voice in Meet the sounds, where nothing is marked. */
export function Humming() {
  const dispatch = useAppDispatch();
  const voice = useAppSelector(state => state.settings.voice ?? 'high');
  const isClosed = useAppSelector(
    state => state.singing.microphone === 'closed',
  );
  return (
    <>
      <VoiceLine middle={VOICE_CENTRES[voice]} />
      {isClosed ? (
        <Button
          title="Listen again"
          icon="mic"
          onPress={() => dispatch(openMicrophone())}
        />
      ) : (
        <Listening />
      )}
    </>
  );
}
