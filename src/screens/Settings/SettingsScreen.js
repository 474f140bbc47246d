import { useState } from 'react';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/layout/Card';
import { Choice } from '../../components/controls/Choice';
import { Notice } from '../../components/feedback/Notice';
import { BackHeader, Screen } from '../../components/layout/Screen';
import { StepSlider } from '../../components/controls/StepSlider';
import { Text } from '../../components/look/Text';
import { Toggle } from '../../components/controls/Toggle';
import { percent, plural } from '../../components/look/format';
import { selectIsUnpractised } from '../../redux/backup/mergeBackup';
import { useAppDispatch, useAppSelector } from '../../redux/app/hooks';
import { STREAK_ANSWERS } from '../../redux/progress/streak';
import {
  LIMITS,
  RANGES,
  TIMBRE_CHOICES,
  settingsChanged,
} from '../../redux/settings/settingsSlice';
import { playSample, playTimbreSample } from '../../redux/examples/examples';
import { VoiceChoice } from '../shared/VoiceChoice';
import { PolicyLinks } from '../shared/premium/PolicyLinks';
import { SoundNotice } from '../shared/SoundNotice';
import { useSilenceOnLeaving } from '../shared/useSound';
import { BackupCard } from './BackupCard';
import { NamesCard } from './NamesCard';
import { PlanCard } from './PlanCard';
import { ResetDialog } from './ResetDialog';
import { useBackupJob } from './useBackupJob';

/** @param {import('../../navigation/routes').ScreenProps<'Settings'>} props */
export function SettingsScreen({ navigation }) {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(state => state.settings);
  const [reset, setReset] = useState(
    /** @type {'idle' | 'asking' | 'done'} */ ('idle'),
  );
  const isUnpractised = useAppSelector(selectIsUnpractised);
  const job = useBackupJob();
  useSilenceOnLeaving();

  /** @param {Partial<typeof settings>} changes */
  const change = changes => dispatch(settingsChanged(changes));
  const sample = () => dispatch(playSample());

  return (
    <Screen header={<BackHeader title="Settings" onBack={navigation.goBack} />}>
      <SoundNotice retry="Tap a timbre to try again." />
      <Card>
        <Choice
          title="Timbre"
          options={TIMBRE_CHOICES}
          value={settings.timbre}
          onChange={timbre => change({ timbre })}
          onSettle={() => dispatch(playTimbreSample())}
        />
        {settings.timbre === 'mixed' && (
          <Text variant="caption" tone="muted">
            The instrument changes with each round.
          </Text>
        )}
        <Choice
          title="Pitch range"
          options={RANGES}
          value={settings.range}
          onChange={range => change({ range })}
          onSettle={sample}
        />
        <Text variant="caption" tone="muted">
          For intervals, chords and scales. Progressions and all that is in a
          key keep to the middle.
        </Text>
        {settings.voice && (
          <VoiceChoice
            value={settings.voice}
            onChange={voice => change({ voice })}
          />
        )}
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
          format={answers => plural(answers, 'answer')}
          onChange={dailyGoal => change({ dailyGoal })}
        />
        <Text variant="caption" tone="muted">
          Whatever your goal, {STREAK_ANSWERS} answers a day keep your streak.
          Each note, chord or rhythm pattern of a longer round is one.
        </Text>
        <Toggle
          title="Play the correction"
          detail="You hear your guess and then the answer, and a note in a key walks home."
          isOn={settings.playsCorrection}
          onChange={playsCorrection => change({ playsCorrection })}
        />
        <Toggle
          title="Move on when right"
          detail="The next round follows a right answer by itself."
          isOn={settings.movesOn}
          onChange={movesOn => change({ movesOn })}
        />
      </Card>
      <NamesCard />
      <PlanCard onSeePlans={() => navigation.navigate('Paywall')} />
      <BackupCard job={job} />
      {reset === 'done' && isUnpractised && (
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
        disabled={job.isBusy}
        onPress={() => setReset('asking')}
      />
      <PolicyLinks
        onOpen={policy => navigation.navigate('Policy', { policy })}
      />
      {reset === 'asking' && (
        <ResetDialog
          onCancel={() => setReset('idle')}
          onDone={() => {
            job.forget();
            setReset('done');
          }}
        />
      )}
    </Screen>
  );
}
