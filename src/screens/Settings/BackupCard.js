import { useEffect, useState } from 'react';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/layout/Card';
import { Heading } from '../../components/look/Heading';
import { Text } from '../../components/look/Text';
import { needRoom, pickFile } from '../../redux/backup/files';
import { mergeBackup } from '../../redux/backup/mergeBackup';
import { MAX_FILE_BYTES, inspectBackup } from '../../redux/backup/readBackup';
import { useAppDispatch } from '../../redux/app/hooks';
import { describeAdded } from './backupWords';
import { JobStatus } from './JobStatus';
import { RestoreDialog } from './RestoreDialog';
import { SaveButton } from './SaveButton';

const NOT_RESTORED = 'Nothing was restored';

/** @typedef {import('../../redux/backup/readBackup').Offer} Offer */

/** @param {{job: import('./useBackupJob').BackupJob}} props */
export function BackupCard({ job }) {
  const dispatch = useAppDispatch();
  const [offer, setOffer] = useState(/** @type {Offer | null} */ (null));
  useEffect(
    () => () => {
      offer?.file.close();
    },
    [offer],
  );

  const choose = () =>
    job.run({
      doing: 'Reading the file',
      failed: NOT_RESTORED,
      otherwise: 'unopened',
      async work(onProgress) {
        // iOS never tries again to show a question that it failed to.
        setOffer(null);
        const file = await pickFile(MAX_FILE_BYTES);
        try {
          const contents = await inspectBackup(file, onProgress);
          onProgress(1);
          setOffer({ file, contents });
        } catch (error) {
          await file.close();
          throw error;
        }
      },
    });

  /** @param {Offer} accepted */
  const merge = accepted =>
    job.run({
      doing: 'Merging',
      failed: NOT_RESTORED,
      otherwise: 'unmerged',
      async work(onProgress) {
        try {
          const added = await dispatch(
            mergeBackup(accepted, onProgress, needRoom),
          );
          return { title: 'Backup restored', detail: describeAdded(added) };
        } finally {
          setOffer(null);
        }
      },
    });

  return (
    <Card>
      <Heading>Backup</Heading>
      <Text variant="caption" tone="muted">
        Your practice is stored only on this device. A backup is one file that
        takes it to a new phone, with your presets and settings.
      </Text>
      {!offer && <JobStatus job={job} />}
      <SaveButton job={job} title="Save a backup" />
      <Button
        title="Restore from a backup"
        disabled={job.isBusy}
        onPress={choose}
      />
      {offer && (
        <RestoreDialog
          contents={offer.contents}
          job={job}
          onMerge={() => merge(offer)}
          onCancel={() => {
            job.cancel();
            setOffer(null);
          }}
        />
      )}
    </Card>
  );
}
