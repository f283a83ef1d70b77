import { useState } from 'react';
import type { ImportAnswers, ImportQuestion } from '../../../domain/weight/import/import.type';
import type { ImportPlan } from '../../../domain/weight/import/importPlan';
import { useStore } from '../../context/AccountContext';
import { useConfirm } from '../../context/ConfirmContext';
import { usePorts } from '../../context/RuntimeContext';
import { useToast } from '../../context/ToastContext';
import { formatCount } from '../../helpers/format.helper';
import {
  listPastImports,
  previewImport,
  readPickedFile,
  saveImport,
  undoImport,
} from '../../services/weight/import.service';
import type { PastImport, ProgressListener } from '../../types/weight.type';
import { useAction, useToastOnError } from '../useAction';
import { useToday } from '../useClock';
import { useStoreQuery, type QueryResult } from '../useStoreQuery';

interface ImportSource {
  fileName: string;
  text: string;
  answers: ImportAnswers;
  importedAtMs: number;
}

type ImportSession = ImportSource & { plan?: ImportPlan; question?: ImportQuestion };

export interface WeightImport {
  /** Undefined until a file has been read. */
  session: ImportSession | undefined;
  progress: { label: string; fraction: number } | undefined;
  error: string | undefined;
  chooseFile(): Promise<void>;
  /** Reads the file again with `answers` in place of the earlier ones. */
  setAnswers(answers: ImportAnswers): Promise<void>;
  saveReadings(): Promise<void>;
  undoPastImport(pastImport: PastImport): Promise<void>;
}

export function usePastImports(): QueryResult<PastImport[]> {
  return useStoreQuery(['weight'], listPastImports);
}

export function useWeightImport(onSaved: () => void): WeightImport {
  const store = useStore();
  const { filePicker, clock } = usePorts();
  const confirm = useConfirm();
  const showToast = useToast();
  const today = useToday();
  const [session, setSession] = useState<ImportSession>();
  const [progress, setProgress] = useState<WeightImport['progress']>();
  const action = useAction((task: () => Promise<void>) =>
    task().finally(() => setProgress(undefined)),
  );

  function startProgress(label: string): ProgressListener {
    setProgress({ label, fraction: 0 });
    return fraction => setProgress({ label, fraction });
  }

  const removeImport = useToastOnError(
    async (importedAtMs: number, onProgress?: ProgressListener) => {
      await undoImport(store, importedAtMs, onProgress);
      showToast({ message: 'Import undone' });
    },
  );

  async function previewSource(source: ImportSource): Promise<void> {
    const preview = await previewImport(
      store,
      { ...source, today },
      startProgress('Reading the file'),
    );
    setSession({ ...source, plan: undefined, question: undefined, ...preview });
  }

  async function chooseFile(): Promise<void> {
    const file = await filePicker.pickDocument('any');
    if (!file) return;
    setSession(undefined);
    startProgress('Opening the file');
    const text = await readPickedFile(file);
    await previewSource({
      fileName: file.name,
      text,
      answers: {},
      importedAtMs: clock.now().getTime(),
    });
  }

  async function setAnswers(answers: ImportAnswers): Promise<void> {
    if (session) await previewSource({ ...session, answers });
  }

  async function saveReadings(): Promise<void> {
    if (!session?.plan) return;
    await saveImport(store, session.plan, session.importedAtMs, startProgress('Adding readings'));
    showToast({
      message: `Added ${formatCount(session.plan.additions.length, 'reading')}`,
      action: { label: 'Undo', onPress: () => removeImport(session.importedAtMs) },
    });
    setSession(undefined);
    onSaved();
  }

  async function undoPastImport({ importedAtMs, recordIds }: PastImport): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Undo this import?',
      message: `This removes the ${formatCount(recordIds.length, 'reading')} that it added, including any you have edited since. Your other readings stay.`,
      confirmLabel: 'Undo import',
      isDestructive: true,
    });
    if (isConfirmed) await removeImport(importedAtMs, startProgress('Removing readings'));
  }

  return {
    session,
    progress,
    error: action.error,
    chooseFile: () => action.run(chooseFile),
    setAnswers: answers => action.run(() => setAnswers(answers)),
    saveReadings: () => action.run(saveReadings),
    undoPastImport: pastImport => action.run(() => undoPastImport(pastImport)),
  };
}
