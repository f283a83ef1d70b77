import type { CrashReporter } from '../ports/crashReporter';
import type { AttachmentService } from './attachments.service';
import type { SyncScheduler } from './sync/syncScheduler.service';

// Longer than an Undo toast stays, plus the time that another phone needs to push its undo.
export const CLEANUP_DELAY_MS = 15_000;

/** Deletes unused files once their records can no longer be restored. */
export class AttachmentCleanup {
  private timer?: ReturnType<typeof setTimeout>;
  private abortController?: AbortController;
  private isStopped = false;

  constructor(
    private readonly attachments: AttachmentService,
    private readonly sync: Pick<SyncScheduler, 'syncNow'>,
    private readonly crashReporter: CrashReporter,
  ) {}

  /** Restarts the delay, and aborts a running cleanup, which could see a new delete too early. */
  scheduleCleanup(): void {
    this.cancelCleanup();
    if (this.isStopped) return;
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    this.timer = setTimeout(() => this.reportFailure(this.runCleanup(signal)), CLEANUP_DELAY_MS);
  }

  /** Cleans up at once, because a closed account has no Undo. */
  stop(): Promise<void> {
    this.isStopped = true;
    this.cancelCleanup();
    return this.reportFailure(this.attachments.deleteUnusedFiles());
  }

  private cancelCleanup(): void {
    clearTimeout(this.timer);
    this.abortController?.abort();
  }

  private async runCleanup(signal: AbortSignal): Promise<void> {
    if ((await this.attachments.listKeys('unused')).length === 0) return;
    // The phone that deleted a record may have undone that since.
    await this.sync.syncNow();
    await this.attachments.deleteUnusedFiles(signal);
  }

  private reportFailure(task: Promise<void>): Promise<void> {
    return task.catch(error => this.crashReporter.report(error));
  }
}
