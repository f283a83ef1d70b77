import { Mutex } from 'async-mutex';
import type { Clock } from '../ports/clock';
import type { Notifier } from '../ports/notifier';
import type { Reminder } from './reminder.type';

// Android allows 50 pending triggers and iOS 64.
export const MAX_SCHEDULED_COUNT = 48;

function createRefillReminder(at: Date): Reminder {
  return {
    id: 'refill',
    at,
    body: {
      title: 'You have a reminder',
      text: 'Open Evengut to see it and to keep your reminders coming.',
      channel: 'doses',
      data: {},
    },
  };
}

/** Keeps reserved reminders, then the earliest. A refill prompt replaces the first one dropped. */
export function selectReminders(reminders: Reminder[], now: Date): Reminder[] {
  const upcoming = reminders
    .filter(({ at }) => at > now)
    .sort((left, right) => left.at.getTime() - right.at.getTime());
  if (upcoming.length <= MAX_SCHEDULED_COUNT) return upcoming;
  const byPriority = [
    ...upcoming.filter(({ isReserved }) => isReserved),
    ...upcoming.filter(({ isReserved }) => !isReserved),
  ];
  const selected = byPriority.slice(0, MAX_SCHEDULED_COUNT - 1);
  const [firstDropped] = upcoming.filter(reminder => !selected.includes(reminder));
  return [...selected, createRefillReminder(firstDropped.at)];
}

/** Makes the notifier's scheduled notifications match a list of expected reminders. */
export class ReminderReconciler {
  private readonly mutex = new Mutex();
  private scheduledJsonById = new Map<string, string>();

  constructor(
    private readonly notifier: Pick<Notifier, 'schedule' | 'cancel' | 'listScheduledIds'>,
    private readonly clock: Pick<Clock, 'now'>,
  ) {}

  /** Makes the next run reschedule everything: a force-stop disarms alarms that stay listed. */
  invalidateCache(): void {
    this.scheduledJsonById = new Map();
  }

  /** `planReminders` runs inside the lock, so an older plan never overwrites a newer one. */
  reconcile(planReminders: () => Promise<Reminder[]>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const planned = await planReminders();
      const now = this.clock.now();
      const expected = selectReminders(planned, now);
      // Android may deliver an alarm late, so a planned trigger is kept after its time.
      const overdue = planned.filter(({ at }) => at <= now);
      const expectedIds = new Set([...expected, ...overdue].map(({ id }) => id));
      const scheduledIds = await this.notifier.listScheduledIds();

      for (const id of scheduledIds.filter(scheduledId => !expectedIds.has(scheduledId))) {
        await this.notifier.cancel(id);
        this.scheduledJsonById.delete(id);
      }
      for (const reminder of expected) {
        const json = JSON.stringify(reminder);
        const isCurrent =
          scheduledIds.includes(reminder.id) && this.scheduledJsonById.get(reminder.id) === json;
        if (isCurrent || reminder.at <= this.clock.now()) continue;
        await this.notifier.schedule(reminder.id, reminder.at, reminder.body);
        this.scheduledJsonById.set(reminder.id, json);
      }
    });
  }
}
