import { useEffect, useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { BackHeader, Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { percent, plural } from '../../components/format';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { releaseSound } from '../../redux/playback/playbackThunks';
import { TIMBRES } from '../../redux/playback/synthesis/renderNote';
import { STREAK_ROUNDS } from '../../redux/progress/streak';
import {
  LIMITS,
  RANGES,
  settingsChanged,
} from '../../redux/settings/settingsSlice';
import { playSample } from '../../redux/settings/sample';
import { Choice } from './Choice';
import { ResetDialog } from './ResetDialog';
import { StepSlider } from './StepSlider';

/** @param {import('../../navigation/routes').ScreenProps<'Settings'>} props */
export function SettingsScreen({ navigation }) {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(state => state.settings);
  const isUnavailable = useAppSelector(state => state.playback.unavailable);
  const [reset, setReset] = useState(
    /** @type {'idle' | 'asking' | 'done'} */ ('idle'),
  );
  useEffect(() => () => dispatch(releaseSound()), [dispatch]);

  /** @param {Partial<typeof settings>} changes */
  const change = changes => dispatch(settingsChanged(changes));
  const sample = () => dispatch(playSample());

  return (
    <Screen header={<BackHeader title="Settings" onBack={navigation.goBack} />}>
      {isUnavailable && (
        <Notice
          title="Sound unavailable"
          detail="Your setting has changed, but its sample could not play. Tap a timbre to try again."
          icon="volume-mute"
        />
      )}
      <Card>
        <Choice
          title="Timbre"
          options={TIMBRES}
          value={settings.timbre}
          onChange={timbre => change({ timbre })}
          onSettle={sample}
        />
        <Choice
          title="Pitch range"
          options={RANGES}
          value={settings.range}
          onChange={range => change({ range })}
          onSettle={sample}
        />
      </Card>
      <Card>
        <StepSlider
          title="Tempo"
          {...LIMITS.tempoBpm}
          value={settings.tempoBpm}
          format={bpm => `${bpm} BPM`}
          onChange={tempoBpm => change({ tempoBpm })}
          onSettle={sample}
        />
        <StepSlider
          title="Volume"
          {...LIMITS.volume}
          value={settings.volume}
          format={percent}
          onChange={volume => change({ volume })}
          onSettle={sample}
        />
      </Card>
      <Card>
        <StepSlider
          title="Daily goal"
          {...LIMITS.dailyGoal}
          value={settings.dailyGoal}
          format={rounds => plural(rounds, 'round')}
          onChange={dailyGoal => change({ dailyGoal })}
        />
        <Text variant="caption" tone="muted">
          Whatever your goal, {STREAK_ROUNDS} rounds a day keep your streak.
        </Text>
      </Card>
      {reset === 'done' && (
        <Notice
          title="Progress reset"
          detail="You are back at the first lesson, with your settings kept."
          icon="checkmark-circle"
          tone="right"
        />
      )}
      <Button
        title="Reset all progress"
        tone="wrong"
        onPress={() => setReset('asking')}
      />
      <Text variant="caption" tone="muted" centered>
        Your practice is stored only on this device.
      </Text>
      {reset === 'asking' && (
        <ResetDialog
          onCancel={() => setReset('idle')}
          onDone={() => setReset('done')}
        />
      )}
    </Screen>
  );
}
