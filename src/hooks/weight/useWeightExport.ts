import type { LocalDate } from '../../../domain/time/localTime';
import { writeWeightCsv } from '../../../domain/weight/exportCsv';
import { evaluateLossWatch } from '../../../domain/weight/lossWatch';
import type { WeightSummary } from '../../../domain/weight/summary';
import { useProfile, useStore } from '../../context/AccountContext';
import { usePorts } from '../../context/RuntimeContext';
import { useToast } from '../../context/ToastContext';
import { PDF_ENTRY_COUNT, buildWeightPdf } from '../../helpers/weight/weightPdf.helper';
import {
  listWeightRecords,
  loadRecentReadings,
  loadWeightSeries,
} from '../../services/weight/readings.service';
import type { WeightPreferences } from '../../types/weight.type';
import { useAction, useToastOnError, type Action } from '../useAction';
import { useToday } from '../useClock';
import { useSharePdf } from '../useSharePdf';

export function useShareWeightCsv(): Action<[]> {
  const store = useStore();
  const { documentSharer } = usePorts();
  const showToast = useToast();
  const today = useToday();
  return useAction(
    useToastOnError(async () => {
      const records = await listWeightRecords(store);
      if (records.length === 0)
        return showToast({ message: 'There are no readings to export yet.' });
      await documentSharer.shareText({
        fileName: `evengut-weight-${today}.csv`,
        mimeType: 'text/csv',
        text: writeWeightCsv(records.map(record => record.data)),
      });
    }),
  );
}

/** The PDF's chart runs from `from` until today. */
export function useShareWeightPdf(
  summary: WeightSummary,
  preferences: WeightPreferences,
  from: LocalDate,
): ReturnType<typeof useSharePdf> {
  const store = useStore();
  const profile = useProfile().data;
  const today = useToday();
  return useSharePdf('weight', async () => {
    const series = await loadWeightSeries(store, from, today);
    const recentReadings = await loadRecentReadings(store);
    const { loss } = evaluateLossWatch(recentReadings, {
      body: profile,
      settings: preferences,
      today,
    });
    const latestRecords = await store.list('weight', { limit: PDF_ENTRY_COUNT });
    const latestEntries = latestRecords.map(record => record.data);
    return buildWeightPdf({ profile, preferences, summary, series, loss, latestEntries });
  });
}
