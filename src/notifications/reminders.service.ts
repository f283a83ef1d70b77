import type { Ports } from '../ports';
import type { NotificationEvent, Notifier } from '../ports/notifier';
import type { RecordStore } from '../storage/recordStore';
import type { Reminder } from './reminder.type';
import { ReminderReconciler } from './reminderReconciler';
import { REMINDER_SOURCES } from './reminderSources';

/** For when no account is open. An open account's service has `stop`. */
export async function cancelAllReminders(notifier: Notifier): Promise<void> {
  for (const id of await notifier.listScheduledIds()) await notifier.cancel(id);
  await notifier.dismissDelivered();
}

/** Keeps one account's notifications scheduled and dispatches their events to the sources. */
export class ReminderService {
  readonly kinds = REMINDER_SOURCES.flatMap(source => source.kinds);
  private readonly reconciler: ReminderReconciler;
  private isStopped = false;

  constructor(
    private readonly ports: Pick<Ports, 'notifier' | 'clock'>,
    private readonly store: RecordStore,
  ) {
    this.reconciler = new ReminderReconciler(ports.notifier, ports.clock);
  }

  async reconcile(): Promise<void> {
    await this.reconciler.reconcile(() => this.planReminders());
    await this.dismissAnswered();
  }

  /** Re-creates every trigger. Needed on foreground and after a permission changes. */
  rescheduleAll(): Promise<void> {
    this.reconciler.invalidateCache();
    return this.reconcile();
  }

  async handleEvent(event: NotificationEvent): Promise<void> {
    for (const source of REMINDER_SOURCES) {
      await source.handleEvent?.(event, { store: this.store, now: this.ports.clock.now() });
    }
    await this.reconcile();
  }

  /** Cancels every notification and schedules no more. */
  async stop(): Promise<void> {
    this.isStopped = true;
    await this.reconcile();
    await this.ports.notifier.dismissDelivered();
  }

  private async dismissAnswered(): Promise<void> {
    if (this.isStopped) return;
    const context = { store: this.store, now: this.ports.clock.now() };
    for (const source of REMINDER_SOURCES) {
      const ids = await source.listAnsweredIds?.(context);
      if (ids?.length) await this.ports.notifier.dismissDelivered(ids);
    }
  }

  private async planReminders(): Promise<Reminder[]> {
    if (this.isStopped) return [];
    const context = { store: this.store, now: this.ports.clock.now() };
    const plans = await Promise.all(REMINDER_SOURCES.map(source => source.planReminders(context)));
    return plans.flat();
  }
}
