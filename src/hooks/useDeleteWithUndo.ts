import type { RecordKind } from '../../domain/records';
import { useStore } from '../context/AccountContext';
import { useToast } from '../context/ToastContext';
import type { StoredRecord } from '../types/record.type';
import { useToastOnError } from './useAction';

export function useDeleteWithUndo(): (
  records: StoredRecord<RecordKind>[],
  message: string,
) => Promise<void> {
  const store = useStore();
  const showToast = useToast();
  const restoreRecords = useToastOnError((records: StoredRecord<RecordKind>[]) =>
    store.restore(records),
  );
  return useToastOnError(async (records, message) => {
    await store.remove(records.map(record => record.id));
    showToast({ message, action: { label: 'Undo', onPress: () => restoreRecords(records) } });
  });
}
