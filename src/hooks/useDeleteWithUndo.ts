import type { RecordKind } from '../../domain/records';
import { useStore } from '../context/AccountContext';
import { useToast } from '../context/ToastContext';
import type { StoredRecord } from '../types/record.type';
import { useToastOnError } from './useAction';

export function useDeleteWithUndo(): (
  records: StoredRecord<RecordKind>[],
  message: string,
  onRestored?: () => Promise<void>,
) => Promise<void> {
  const store = useStore();
  const showToast = useToast();
  const restoreRecords = useToastOnError(
    async (records: StoredRecord<RecordKind>[], onRestored?: () => Promise<void>) => {
      await store.restore(records);
      await onRestored?.();
    },
  );
  return useToastOnError(async (records, message, onRestored) => {
    await store.remove(records.map(record => record.id));
    showToast({
      message,
      action: { label: 'Undo', onPress: () => restoreRecords(records, onRestored) },
    });
  });
}
