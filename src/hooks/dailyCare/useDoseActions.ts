import type { Dose } from '../../../domain/doses/doseStatus';
import { isMoreThanWindowAhead } from '../../../domain/doses/doseTime';
import { proposeShiftedSchedule, reviseMedication } from '../../../domain/doses/regimen';
import type { DoseLog } from '../../../domain/records/kinds/dailyCare';
import { getDatePart, toLocalDateTime } from '../../../domain/time/localTime';
import { useStore } from '../../context/AccountContext';
import { useConfirm } from '../../context/ConfirmContext';
import { usePorts } from '../../context/RuntimeContext';
import { useToast } from '../../context/ToastContext';
import { formatDate, formatRelativeDateTime } from '../../helpers/format.helper';
import { logDoses } from '../../services/dailyCare/doses.service';
import { useToastOnError } from '../useAction';
import { useToday } from '../useClock';

type DoseActions = Record<'takeDose' | 'skipDose' | 'undoDose', (dose: Dose) => Promise<void>>;

export function useDoseActions(): DoseActions {
  const store = useStore();
  const confirm = useConfirm();
  const showToast = useToast();
  const today = useToday();
  const { clock } = usePorts();
  const undoDose = useToastOnError((dose: Dose) => store.remove([dose.id]));

  async function logDose(dose: Dose, status: DoseLog['status']): Promise<void> {
    await logDoses(store, [dose], status, clock.now());
    showToast({
      message: `${dose.name} marked ${status}`,
      action: { label: 'Undo', onPress: () => undoDose(dose) },
    });
  }

  function confirmEarlyDose({ name, at }: Dose): Promise<boolean> {
    return confirm({
      title: "This dose isn't due yet",
      message: `${name} · ${formatRelativeDateTime(at, today)}. Have you already taken it?`,
      confirmLabel: 'Yes, taken',
      cancelLabel: 'Not yet',
    });
  }

  async function offerScheduleShift(dose: Dose): Promise<void> {
    const medication = await store.get('medication', dose.medicationId);
    const proposal =
      medication && proposeShiftedSchedule(medication.data, getDatePart(dose.at), today);
    if (!proposal) return;
    const { schedule, nextDate, shiftedDate } = proposal;
    const isConfirmed = await confirm({
      title: 'Keep your usual dates?',
      message: `Your next dose stays on ${formatDate(nextDate)}. If your IBD team told you to count from today instead, it moves to ${formatDate(shiftedDate)}.`,
      confirmLabel: 'Move dates',
      cancelLabel: 'Keep dates',
    });
    if (!isConfirmed) return;
    await store.update(
      medication,
      reviseMedication(medication.data, { schedule }, toLocalDateTime(clock.now())),
    );
  }

  async function takeDose(dose: Dose): Promise<void> {
    if (isMoreThanWindowAhead(dose.at, clock.now()) && !(await confirmEarlyDose(dose))) return;
    await logDose(dose, 'taken');
    if (dose.status === 'missed') await offerScheduleShift(dose);
  }

  return {
    takeDose: useToastOnError(takeDose),
    skipDose: useToastOnError((dose: Dose) => logDose(dose, 'skipped')),
    undoDose,
  };
}
