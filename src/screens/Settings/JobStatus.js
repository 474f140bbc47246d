import { LabelledProgress } from '../../components/feedback/LabelledProgress';
import { Notice } from '../../components/feedback/Notice';
import { Text } from '../../components/look/Text';

/**
 * How far a save or a restore has come, and then how it ended.
 * @param {{job: import('./useBackupJob').BackupJob}} props
 */
export function JobStatus({ job: { doing, fraction, outcome } }) {
  if (doing !== null && fraction !== null) {
    return (
      <>
        <Text variant="caption" tone="muted">
          {doing}…
        </Text>
        <LabelledProgress label={doing} fraction={fraction} />
      </>
    );
  }
  return (
    outcome && (
      <Notice
        title={outcome.title}
        detail={outcome.detail}
        icon={outcome.isProblem ? 'warning' : 'checkmark-circle'}
        tone={outcome.isProblem ? 'warm' : 'right'}
      />
    )
  );
}
