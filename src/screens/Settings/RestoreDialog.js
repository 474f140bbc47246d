import { Button } from '../../components/controls/Button';
import { ButtonRow } from '../../components/layout/ButtonRow';
import { Dialog } from '../../components/layout/Dialog';
import { Text } from '../../components/look/Text';
import { selectTakesSettings } from '../../redux/backup/mergeBackup';
import { useAppSelector } from '../../redux/app/hooks';
import { longDate } from '../words/dates';
import { holdings } from './backupWords';
import { JobStatus } from './JobStatus';

/**
 * @param {object} props
 * @param {import('../../redux/backup/readBackup').Contents} props.contents
 * @param {import('./useBackupJob').BackupJob} props.job
 * @param {() => void} props.onMerge
 * @param {() => void} props.onCancel
 */
export function RestoreDialog({ contents, job, onMerge, onCancel }) {
  const takesSettings = useAppSelector(state =>
    selectTakesSettings(state, contents.settings),
  );
  return (
    <Dialog title="Restore this backup?" onDismiss={onCancel}>
      <Text>
        Saved on {longDate(contents.savedAt)}, with {holdings(contents)}.
      </Text>
      <Text tone="muted">
        Merging adds what this device lacks. Nothing is lost or counted twice.{' '}
        {takesSettings
          ? 'Its settings come too.'
          : 'Your settings stay as they are.'}
      </Text>
      <JobStatus job={job} />
      <ButtonRow>
        <Button title="Cancel" onPress={onCancel} />
        <Button title="Merge" filled disabled={job.isBusy} onPress={onMerge} />
      </ButtonRow>
    </Dialog>
  );
}
