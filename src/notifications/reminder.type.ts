import type { RecordKind } from '../../domain/records';
import type { NotificationBody, NotificationEvent } from '../ports/notifier';
import type { RecordStore } from '../storage/recordStore';

export interface Reminder {
  /** Stable for one occurrence, and unique across sources. */
  id: string;
  at: Date;
  /** `body.data.route` names the screen that a tap opens. */
  body: NotificationBody;
  /** Keeps its slot when there are more reminders than the platform allows. */
  isReserved?: boolean;
}

export interface ReminderContext {
  store: RecordStore;
  now: Date;
}

export interface ReminderSource {
  /** A change to any of these kinds triggers a new plan. */
  kinds: RecordKind[];
  planReminders(context: ReminderContext): Promise<Reminder[]>;
  /** The ids of past reminders that are answered, and are dismissed if they still show. */
  listAnsweredIds?(context: ReminderContext): Promise<string[]>;
  /** Receives every notification event, also while the app is in the background. */
  handleEvent?(event: NotificationEvent, context: ReminderContext): Promise<void>;
}
