import { compareStrings } from '../../../domain/collections';
import { useStore } from '../../context/AccountContext';
import { buildJournalDocument } from '../../helpers/thoughtJournal.helper';
import type { RecordStore } from '../../storage/recordStore';
import type { StoredRecord } from '../../types/record.type';
import { useSharePdf } from '../useSharePdf';
import { useStoreQuery, type QueryResult } from '../useStoreQuery';

async function loadPinnedThoughts(store: RecordStore): Promise<StoredRecord<'thoughtRecord'>[]> {
  const ids = (await store.get('mindSettings'))?.data.pinnedThoughtIds ?? [];
  const records = await Promise.all(ids.map(id => store.get('thoughtRecord', id)));
  return records
    .filter(record => record !== undefined)
    .sort((left, right) => compareStrings(right.data.at, left.data.at));
}

export function usePinnedThoughts(): QueryResult<StoredRecord<'thoughtRecord'>[]> {
  return useStoreQuery(['mindSettings', 'thoughtRecord'], loadPinnedThoughts);
}

export function useJournalExport(): ReturnType<typeof useSharePdf> {
  const store = useStore();
  return useSharePdf('thought-journal', async () => {
    const records = await store.list('thoughtRecord');
    return buildJournalDocument(records.map(({ data }) => data));
  });
}
