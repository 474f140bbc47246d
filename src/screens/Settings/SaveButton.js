import { Button } from '../../components/controls/Button';
import { saveBackup } from '../../redux/backup/saveBackup';
import { useAppDispatch } from '../../redux/app/hooks';
import { describeSaved } from './backupWords';

/** @param {{job: import('./useBackupJob').BackupJob, title: string, disabled?: boolean}} props */
export function SaveButton({ job, title, disabled }) {
  const dispatch = useAppDispatch();
  const save = () =>
    job.run({
      doing: 'Saving your backup',
      failed: 'No backup was saved',
      otherwise: 'unsaved',
      work: async onProgress =>
        describeSaved(await dispatch(saveBackup(onProgress))),
    });
  return (
    <Button title={title} disabled={disabled || job.isBusy} onPress={save} />
  );
}
