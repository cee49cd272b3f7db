import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { BackupOutcome } from './BackupOutcome';
import { BackupOverview } from './BackupOverview';
import { BackupProgress } from './BackupProgress';
import { BUSY_LABELS, explainRefusal, FAILURE_EXPLANATIONS } from './backupTexts';
import { RestorePreview } from './RestorePreview';
import { useBackupFlow } from './useBackupFlow';
import { getTotalCounts } from '../../domain/backup/mergeBackup';
import { formatNumber } from '../../domain/units/formatNumber';

const UNCHANGED_MESSAGE = 'Nothing on this device has changed.';

export function BackupScreen(): ReactElement {
  const { step, saveBackup, chooseFile, restoreBackup, showOverview } = useBackupFlow();

  // Back returns to the overview. A task that is running continues without the screen.
  usePreventRemove(step.name !== 'overview' && step.name !== 'busy', showOverview);

  switch (step.name) {
    case 'overview':
      return <BackupOverview onSave={saveBackup} onRestore={chooseFile} />;
    case 'busy':
      return <BackupProgress label={BUSY_LABELS[step.task]} />;
    case 'preview':
      return <RestorePreview preview={step} onRestore={() => restoreBackup(step)} onClose={showOverview} />;
    case 'refused': {
      const { title, message } = explainRefusal(step.refusal);
      return (
        <BackupOutcome
          icon="file-x"
          title={title}
          message={`${message} ${UNCHANGED_MESSAGE}`}
          action={{ label: 'Choose another file', onPress: chooseFile }}
        />
      );
    }
    case 'failed':
      return (
        <BackupOutcome
          icon="circle-alert"
          {...FAILURE_EXPLANATIONS[step.task]}
          action={{ label: 'Try again', onPress: step.task === 'save' ? saveBackup : chooseFile }}
        />
      );
    case 'restored': {
      const { added, updated } = getTotalCounts(step.summary);
      return (
        <BackupOutcome
          icon="circle-check"
          title="Backup restored"
          message={`${formatNumber(added)} added and ${formatNumber(updated)} updated. If you own Pro, use Restore purchases in Settings.`}
          action={{ label: 'Done', onPress: showOverview }}
        />
      );
    }
  }
}
