import { explainReportContract } from '../../../domain/contracts/aiModules';
import { reportReviewSchema, type ReportReview } from '../../../domain/records/kinds/aiModules';
import { useAccount, useProfile } from '../../context/AccountContext';
import { usePorts } from '../../context/RuntimeContext';
import { getDraftName } from '../../helpers/formDraft.helper';
import type { ReportJob } from '../../services/reports.service';
import type { StoredRecord } from '../../types/record.type';
import { useAction, useToastOnError, type Action } from '../useAction';
import { useDeleteWithUndo } from '../useDeleteWithUndo';
import { useDraftForm, type DraftForm } from '../useDraftForm';
import { useObservable } from '../useObservable';
import { useRequiredAi } from './useRequiredAi';

type ReportSource = 'camera' | 'library' | 'files';

function getDraftKey(report: StoredRecord<'report'>): string {
  return `report/${report.id}`;
}

/** Defined while this phone is reading or explaining the report. */
export function useReportJob(id: string): ReportJob | undefined {
  return useObservable(useAccount().reports.jobs)[id];
}

export function useReadReport(): (report: StoredRecord<'report'>) => Promise<void> {
  const service = useAccount().reports;
  const profile = useProfile().data;
  return useToastOnError(report => service.readReport(report, profile));
}

export function useAddReport(onAdded: (id: string) => void): Action<[ReportSource]> {
  const service = useAccount().reports;
  const readReport = useReadReport();
  const { filePicker } = usePorts();
  return useAction(async source => {
    const file = await (source === 'files'
      ? filePicker.pickDocument('pdfOrImage')
      : filePicker.pickPhoto(source));
    if (!file) return;
    try {
      const report = await service.addReport(
        file,
        source === 'files' ? file.name : 'Photo of a report',
      );
      // Not awaited: the report's own screen shows the progress.
      readReport(report);
      onAdded(report.id);
    } finally {
      await file.release();
    }
  });
}

export function useReportReviewForm(
  report: StoredRecord<'report'>,
  onExplained: () => void,
): DraftForm<ReportReview> {
  const service = useAccount().reports;
  const callAi = useRequiredAi();
  const { diagnosis } = useProfile().data;
  const { title, extractedText } = report.data;
  const job = useReportJob(report.id);
  const form = useDraftForm({
    draftKey: getDraftKey(report),
    schema: reportReviewSchema,
    defaultValues: { title, extractedText },
    async onSubmit(review) {
      await service.explainReport(report, review, text =>
        callAi(explainReportContract, { text, diagnosis }),
      );
      onExplained();
    },
  });
  return { ...form, isSubmitting: form.isSubmitting || job !== undefined };
}

/** Unsaved corrections hold the report's text, so they are deleted and restored with it. */
export function useDeleteReport(report: StoredRecord<'report'>): () => Promise<void> {
  const { localValues } = useAccount();
  const deleteWithUndo = useDeleteWithUndo();
  const draftName = getDraftName(getDraftKey(report));
  return useToastOnError(async () => {
    const draft = await localValues.read(draftName);
    await localValues.clear(draftName);
    await deleteWithUndo([report], 'Report deleted', () => localValues.write(draftName, draft));
  });
}
