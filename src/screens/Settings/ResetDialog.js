import { useState } from 'react';
import { Button } from '../../components/controls/Button';
import { ButtonRow } from '../../components/layout/ButtonRow';
import { Dialog } from '../../components/layout/Dialog';
import { Field } from '../../components/controls/Field';
import { Problem } from '../../components/feedback/Problem';
import { Text } from '../../components/look/Text';
import { useAppDispatch } from '../../redux/app/hooks';
import {
  RESET_WORD,
  matchResetWord,
  resetProgress,
} from '../../redux/persistence/reset';
import { JobStatus } from './JobStatus';
import { SaveButton } from './SaveButton';
import { useBackupJob } from './useBackupJob';

const FIELD_LABEL = `Type ${RESET_WORD} to confirm`;
const WRONG_WORD = `That is not ${RESET_WORD}. Type those five Latin letters, in any case.`;
const NOT_RESET =
  'Storage could not be written, so nothing was reset. Free some space and try again.';

/** @param {{onCancel: () => void, onDone: () => void}} props */
export function ResetDialog({ onCancel, onDone }) {
  const dispatch = useAppDispatch();
  const [typed, setTyped] = useState('');
  const [status, setStatus] = useState(
    /** @type {'ready' | 'working' | 'failed'} */ ('ready'),
  );
  const backup = useBackupJob();
  const match = matchResetWord(typed);
  const isWorking = status === 'working';
  const canReset = match === 'complete' && !isWorking && !backup.isBusy;
  const problem =
    match === 'wrong' ? WRONG_WORD : status === 'failed' && NOT_RESET;

  async function reset() {
    if (!canReset) {
      return;
    }
    setStatus('working');
    if (await dispatch(resetProgress())) {
      onDone();
    } else {
      setStatus('failed');
    }
  }

  return (
    <Dialog
      title="Reset all progress?"
      onDismiss={() => isWorking || onCancel()}
    >
      <Text tone="muted">
        This deletes your streak, your lesson scores, your presets and every
        answer, for good. Your settings and Premium stay.
      </Text>
      <JobStatus job={backup} />
      <SaveButton
        job={backup}
        title="Save a backup first"
        disabled={isWorking}
      />
      <Text variant="label">{FIELD_LABEL}</Text>
      <Field
        label={FIELD_LABEL}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={reset}
        autoCapitalize="characters"
      />
      <Problem>{problem}</Problem>
      <ButtonRow>
        <Button title="Cancel" disabled={isWorking} onPress={onCancel} />
        <Button
          title={isWorking ? 'Resetting…' : 'Reset'}
          filled
          tone="wrong"
          disabled={!canReset}
          onPress={reset}
        />
      </ButtonRow>
    </Dialog>
  );
}
