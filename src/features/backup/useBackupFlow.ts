import { useState } from 'react';

import { createBackup, formatBackupFileName, type Backup } from '../../domain/backup/backup';
import { mergeBackup, type RestoreSummary } from '../../domain/backup/mergeBackup';
import { readBackup, type BackupRefusal } from '../../domain/backup/readBackup';
import type { AppContext } from '../../state/createAppContext';
import { useAppContext } from '../../state/hooks';

export type BackupTask = 'save' | 'read' | 'restore';

export interface RestorePreviewStep {
  name: 'preview';
  fileName: string;
  backup: Backup;
  summary: RestoreSummary;
}

export type BackupStep =
  | { name: 'overview' }
  | { name: 'busy' | 'failed'; task: BackupTask }
  | { name: 'refused'; refusal: BackupRefusal }
  | RestorePreviewStep
  | { name: 'restored'; summary: RestoreSummary };

interface BackupFlow {
  step: BackupStep;
  saveBackup: () => void;
  chooseFile: () => void;
  restoreBackup: (preview: RestorePreviewStep) => void;
  showOverview: () => void;
}

const OVERVIEW: BackupStep = { name: 'overview' };

async function shareBackup({ services, userDataStore }: AppContext): Promise<BackupStep> {
  const timeMs = services.getTimeMs();
  const backup = createBackup(await userDataStore.readSnapshot(), new Date(timeMs).toISOString());
  await services.getFileService().shareJsonFile(formatBackupFileName(timeMs), JSON.stringify(backup));
  return OVERVIEW;
}

async function previewPickedFile({ services, userDataStore, content }: AppContext): Promise<BackupStep> {
  const file = await services.getFileService().pickJsonFile();
  if (!file) return OVERVIEW;
  const result = await readBackup(file).finally(file.release);
  if ('refusal' in result) return { name: 'refused', refusal: result.refusal };

  const { summary } = mergeBackup(await userDataStore.readSnapshot(), result.backup, {
    newId: services.createId(),
    catalog: content.getStudyCatalog(),
  });
  return { name: 'preview', fileName: file.name, backup: result.backup, summary };
}

export function useBackupFlow(): BackupFlow {
  const context = useAppContext();
  const [step, setStep] = useState<BackupStep>(OVERVIEW);

  function runTask(task: BackupTask, nextStep: Promise<BackupStep>): void {
    setStep({ name: 'busy', task });
    nextStep.then(setStep, () => setStep({ name: 'failed', task }));
  }

  /** After a failure the app's banner explains, and the preview stays for another try. */
  async function commitBackup(preview: RestorePreviewStep): Promise<BackupStep> {
    const isSaved = await context.actions.restoreBackup(preview.backup);
    return isSaved ? { name: 'restored', summary: preview.summary } : preview;
  }

  return {
    step,
    saveBackup: () => runTask('save', shareBackup(context)),
    chooseFile: () => runTask('read', previewPickedFile(context)),
    restoreBackup: (preview) => runTask('restore', commitBackup(preview)),
    showOverview: () => setStep(OVERVIEW),
  };
}
