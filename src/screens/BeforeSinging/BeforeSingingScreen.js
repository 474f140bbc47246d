import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/layout/Card';
import { BackHeader, Screen } from '../../components/layout/Screen';
import { useIsShort } from '../../components/layout/useIsShort';
import { Disc } from '../../components/look/Disc';
import { Text } from '../../components/look/Text';
import { useAppDispatch, useAppSelector } from '../../redux/app/hooks';
import { askForMicrophone } from '../../redux/drill/singing/microphoneThunks';
import { VOICES, settingsChanged } from '../../redux/settings/settingsSlice';
import { MicrophoneNotice } from '../shared/MicrophoneNotice';
import { VoiceChoice } from '../shared/VoiceChoice';
import { useStartSession } from '../shared/useStartSession';

/**
 * Says why the microphone is wanted, before the system asks for it.
 * @param {import('../../navigation/routes').ScreenProps<'BeforeSinging'>} props
 */
export function BeforeSingingScreen({ navigation, route }) {
  const dispatch = useAppDispatch();
  const start = useStartSession('replace');
  const isShort = useIsShort();
  const stored = useAppSelector(state => state.settings.voice);
  const [asksVoice] = useState(stored === null);
  const [voice, setVoice] = useState(stored ?? VOICES[0]);
  const [outcome, setOutcome] = useState(
    /** @type {import('../../redux/microphone/microphone').Fault | 'asking' | null} */ (
      null
    ),
  );
  const fault = outcome === 'asking' ? null : outcome;

  async function ask() {
    setOutcome('asking');
    dispatch(settingsChanged({ voice }));
    const answer = await dispatch(askForMicrophone());
    if (answer !== 'allowed') {
      setOutcome(answer);
    } else if (navigation.isFocused()) {
      await start(route.params.plan, { isAllowed: true });
      setOutcome(null);
    }
  }

  return (
    <Screen
      scrollKey={fault}
      header={<BackHeader title="Before you sing" onBack={navigation.goBack} />}
      footer={
        <Button
          title="Continue"
          filled
          takesFocus
          disabled={outcome === 'asking'}
          onPress={ask}
        />
      }
    >
      {fault && (
        <MicrophoneNotice
          fault={fault}
          cost="All the rest of the app works without it."
        />
      )}
      <View style={styles.reason}>
        {!isShort && <Disc icon="mic" fill="line" tone="accent" size={96} />}
        <Text centered>
          The app needs the microphone to mark your singing, and nothing is
          recorded or sent.
        </Text>
      </View>
      {asksVoice && (
        <Card>
          <VoiceChoice value={voice} onChange={setVoice} />
          <Text variant="caption" tone="muted">
            Notes are chosen to suit it. You can change it in Settings.
          </Text>
        </Card>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  reason: { alignItems: 'center', gap: 16, paddingVertical: 16 },
});
