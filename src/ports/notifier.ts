export interface NotificationBody {
  title: string;
  text: string;
  channel: 'doses' | 'appointments' | 'wellbeing';
  hasTakenAction?: boolean;
  /** Returned in events. The operating system stores it unencrypted, so pass ids only. */
  data: Record<string, string>;
}

export interface NotificationEvent {
  type: 'delivered' | 'pressed' | 'takenPressed';
  data: Record<string, string>;
}

export interface NotificationPermissions {
  canNotify: boolean;
  canUseExactAlarms: boolean;
}

export interface Notifier {
  /** Replaces any notification with the same `id`. `at` must be in the future. */
  schedule(id: string, at: Date, body: NotificationBody): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Removes notifications that are already showing: those with `ids`, or all when it is omitted. */
  dismissDelivered(ids?: string[]): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  getPermissions(): Promise<NotificationPermissions>;
  requestPermissions(): Promise<NotificationPermissions>;
  openSystemSettings(page: 'notifications' | 'exactAlarms'): Promise<void>;
  /** Sets the single handler for foreground and background events. */
  setEventHandler(handler: (event: NotificationEvent) => Promise<void>): void;
}
