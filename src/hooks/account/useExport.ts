import { useState } from 'react';
import { DisplayableError } from '../../../domain/errors';
import { useAccount } from '../../context/AccountContext';
import { usePorts } from '../../context/RuntimeContext';
import { useToast } from '../../context/ToastContext';
import { buildClinicSummaryPdf } from '../../helpers/clinicSummary.helper';
import { loadClinicSummary } from '../../services/export/clinicSummary.service';
import { useAction, useToastOnError, type Action } from '../useAction';
import { useToday } from '../useClock';
import { useSharePdf } from '../useSharePdf';

interface ExportActions {
  pdf: ReturnType<typeof useSharePdf>;
  json: Action<[]>;
  /** From 0 to 1 while the JSON file is being prepared. */
  jsonProgress: number;
  files: Action<[]>;
}

export function useExport(): ExportActions {
  const account = useAccount();
  const { store, sync, identity } = account;
  const { documentSharer, fileStore } = usePorts();
  const showToast = useToast();
  const today = useToday();
  const [jsonProgress, setJsonProgress] = useState(0);

  // A phone that is still downloading would export a partial history that looks complete.
  async function ensureCompleteHistory(): Promise<void> {
    await sync.syncNow();
    const { lastSyncedAt, hasEssentials, downloadProgress } = sync.status.get();
    if (!lastSyncedAt || !hasEssentials || downloadProgress !== undefined) {
      throw new DisplayableError(
        'The history download is incomplete',
        "Some of your history hasn't reached this phone yet. Connect, then try again.",
      );
    }
  }

  const pdf = useSharePdf('clinic-summary', async () => {
    await ensureCompleteHistory();
    return buildClinicSummaryPdf(await loadClinicSummary(store, today));
  });

  async function shareJson(): Promise<void> {
    setJsonProgress(0);
    await ensureCompleteHistory();
    await documentSharer.shareText({
      fileName: `evengut-data-${today}.json`,
      mimeType: 'application/json',
      text: await account.exportJson(setJsonProgress),
    });
  }

  async function shareFiles(): Promise<void> {
    const files: { fileName: string; uri: string }[] = [];
    for (const key of await account.attachments.listKeys('saved')) {
      const uri = await fileStore.get(key);
      if (uri) files.push({ fileName: key.slice(identity.uid.length + 1), uri });
    }
    if (files.length > 0) await documentSharer.shareFiles(files);
    else showToast({ message: 'There are no report files or photos on this phone.' });
  }

  return {
    pdf,
    json: useAction(useToastOnError(shareJson)),
    jsonProgress,
    files: useAction(useToastOnError(shareFiles)),
  };
}
