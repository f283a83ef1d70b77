import { stopMedication } from '../../../domain/doses/regimen';
import { toLocalDateTime } from '../../../domain/time/localTime';
import { useStore } from '../../context/AccountContext';
import { usePorts } from '../../context/RuntimeContext';
import { useToast } from '../../context/ToastContext';
import type { StoredRecord } from '../../types/record.type';
import { useToastOnError } from '../useAction';

export function useStopMedication(): (id: string) => Promise<void> {
  const store = useStore();
  const showToast = useToast();
  const { clock } = usePorts();
  const undoStop = useToastOnError(
    (stopped: StoredRecord<'medication'>, original: StoredRecord<'medication'>) => {
      const { active, endDate, history } = original.data;
      return store.update(stopped, { active, endDate, history });
    },
  );
  return useToastOnError(async id => {
    const record = await store.get('medication', id);
    if (!record) return;
    const data = stopMedication(record.data, toLocalDateTime(clock.now()));
    await store.update(record, data);
    showToast({
      message: `${data.name} marked as stopped. Its reminders are off.`,
      action: { label: 'Undo', onPress: () => undoStop({ ...record, data }, record) },
    });
  });
}
