import { listDosesOnDate, listTodayDoses } from '../../domain/doses/doseStatus';
import { reviseMedication } from '../../domain/doses/regimen';
import { toLocalDate, toLocalDateTime } from '../../domain/time/localTime';
import { ReminderService } from '../../src/notifications/reminders.service';
import { loadDoseRecords, logDoses } from '../../src/services/dailyCare/doses.service';
import { createMedicationData } from './dailyCareData';
import { createMemoryNotifier } from './memoryPorts';
import { openTestDevice } from './testDevice';

/** The real store and reminder service, with a settable clock and an in-memory notifier. */
class ReminderDevice {
  notifier = createMemoryNotifier();
  clock = { now: () => this.now };

  /** Drops the triggers that have fired by `localTime`. */
  setTime(localTime) {
    this.now = new Date(localTime);
    for (const [id, { at }] of this.notifier.scheduled) {
      if (at <= this.now) this.notifier.scheduled.delete(id);
    }
  }

  /** Starts the app after a force-stop, which clears its triggers. */
  async restart() {
    this.notifier.scheduled.clear();
    const { store, ports } = await openTestDevice({ ports: this.ports, clock: this.clock });
    Object.assign(this, { store, ports, reminders: new ReminderService(this, store) });
  }

  async editMedication(changes) {
    const [record] = await this.store.list('medication');
    await this.store.update(
      record,
      reviseMedication(record.data, changes, toLocalDateTime(this.now)),
    );
  }

  /** Without `date`, lists today's doses with those that are carried over. */
  async listDoses(date) {
    const records = await loadDoseRecords(this.store, date ?? toLocalDate(this.now));
    return date ? listDosesOnDate(records, date, this.now) : listTodayDoses(records, this.now);
  }

  async listStatuses(date) {
    return (await this.listDoses(date)).map(({ at, status }) => `${at.slice(11, 16)} ${status}`);
  }

  async logFirstDose(status = 'taken') {
    const [dose] = await this.listDoses();
    await logDoses(this.store, [dose], status, this.now);
  }

  /** Reconciles, then lists the triggers whose id starts with `idPrefix`, earliest first. */
  async listTriggers(idPrefix = '') {
    await this.reminders.reconcile();
    return [...this.notifier.scheduled]
      .filter(([id]) => id.startsWith(idPrefix))
      .map(([, trigger]) => trigger)
      .sort((left, right) => left.at - right.at);
  }

  async listTriggerTimes(idPrefix, count) {
    const triggers = await this.listTriggers(idPrefix);
    return triggers.slice(0, count).map(({ at }) => toLocalDateTime(at).slice(0, 16));
  }
}

export async function openReminderDevice(localTime, ...medicationOverrides) {
  const device = new ReminderDevice();
  device.setTime(localTime);
  await device.restart();
  for (const overrides of medicationOverrides) {
    await device.store.create('medication', createMedicationData(overrides));
  }
  await device.reminders.reconcile();
  return device;
}
