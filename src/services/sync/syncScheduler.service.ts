import { Mutex } from 'async-mutex';
import { toLocalDateTime, type LocalDateTime } from '../../../domain/time/localTime';
import { Observable } from '../../helpers/observable.helper';
import type { Clock } from '../../ports/clock';
import type { LocalValues } from '../../storage/localValues';
import type { UnsyncedCounts } from '../../storage/recordLayout';
import type { Replica } from '../../storage/replica';
import type { SyncEngine } from './syncEngine.service';

const WRITE_DEBOUNCE_MS = 300;
const IDLE_INTERVAL_MS = 120_000;
const MIN_BACKOFF_MS = 2000;
const MAX_BACKOFF_MS = 300_000;
const LAST_SYNC_NAME = 'lastSyncedAt';

export interface SyncStatus {
  isSyncing: boolean;
  /** True once the profile and medicines on the server, if any, are on this phone. */
  hasEssentials: boolean;
  /** From 0 to 1 during a download of more than one page. */
  downloadProgress?: number;
  /** Consecutive failed syncs. */
  failureCount: number;
  lastSyncedAt?: LocalDateTime;
  unsynced: UnsyncedCounts;
}

interface SchedulerDependencies {
  engine: SyncEngine;
  replica: Replica;
  localValues: LocalValues;
  clock: Pick<Clock, 'now'>;
}

/** Exponential backoff with jitter between half and all of the delay. */
export function getBackoffMs(failureCount: number, random = Math.random()): number {
  const ceilingMs = Math.min(MAX_BACKOFF_MS, MIN_BACKOFF_MS * 2 ** (failureCount - 1));
  return (ceilingMs * (1 + random)) / 2;
}

/** Decides when to sync, runs one sync at a time and publishes its status. */
export class SyncScheduler {
  readonly status = new Observable<SyncStatus>({
    isSyncing: false,
    hasEssentials: false,
    failureCount: 0,
    unsynced: { pending: 0, refused: 0 },
  });
  private readonly mutex = new Mutex();
  private queuedSync?: Promise<void>;
  private timer?: ReturnType<typeof setTimeout>;
  private isStopped = false;

  constructor(private readonly dependencies: SchedulerDependencies) {}

  /** Reads the status from local storage, without touching the network. */
  async loadStatus(): Promise<void> {
    const { replica, localValues } = this.dependencies;
    this.updateStatus({
      lastSyncedAt: await localValues.read<LocalDateTime>(LAST_SYNC_NAME),
      unsynced: await replica.countUnsynced(),
      hasEssentials: (await replica.getCursor()).hasEssentials,
    });
  }

  /** Resolves after a sync that started after this call. Failures are reported through `status`. */
  syncNow(): Promise<void> {
    this.queuedSync ??= this.mutex.runExclusive(() => {
      this.queuedSync = undefined;
      return this.runSync();
    });
    return this.queuedSync;
  }

  async handleLocalChange(): Promise<void> {
    this.scheduleSync(WRITE_DEBOUNCE_MS);
    await this.loadStatus();
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
  }

  private async runSync(): Promise<void> {
    if (this.isStopped) return;
    const { engine, replica, localValues, clock } = this.dependencies;
    this.scheduleSync(IDLE_INTERVAL_MS);
    this.updateStatus({ isSyncing: true });
    try {
      await replica.setUnsyncedState(await replica.listUnsynced('refused'), 'pending');
      await engine.sync({
        onEssentialsReady: () => this.updateStatus({ hasEssentials: true }),
        onProgress: downloadProgress => this.updateStatus({ downloadProgress }),
      });
      await localValues.write(LAST_SYNC_NAME, toLocalDateTime(clock.now()));
      await this.loadStatus();
      this.updateStatus({ isSyncing: false, failureCount: 0, downloadProgress: undefined });
    } catch {
      const failureCount = this.status.get().failureCount + 1;
      this.updateStatus({ isSyncing: false, failureCount });
      this.scheduleSync(getBackoffMs(failureCount));
    }
  }

  private scheduleSync(delayMs: number): void {
    clearTimeout(this.timer);
    if (!this.isStopped) this.timer = setTimeout(() => this.syncNow(), delayMs);
  }

  private updateStatus(changes: Partial<SyncStatus>): void {
    this.status.set({ ...this.status.get(), ...changes });
  }
}
