import pTimeout, { TimeoutError } from 'p-timeout';
import { ESSENTIAL_KINDS } from '../../../domain/records';
import type { RecordEnvelope } from '../../../domain/records/envelope';
import type { Replica } from '../../storage/replica';
import type { PushResult, RecordPage, RemoteRecords } from './remoteRecords.type';

export const REQUEST_TIMEOUT_MS = 20_000;
const MAX_PAGE_SIZE = 500;
const MAX_BATCH_SIZE = 100;
const MAX_BATCH_CHARACTERS = 500_000;

export interface SyncListener {
  onEssentialsReady?(): void;
  /** `fraction` is from 0 to 1. Called only for downloads of more than one page. */
  onProgress?(fraction: number): void;
}

function limitBatchLength(records: RecordEnvelope[]): RecordEnvelope[] {
  let characterCount = 0;
  return records.filter((record, index) => {
    characterCount += JSON.stringify(record).length;
    return index === 0 || characterCount <= MAX_BATCH_CHARACTERS;
  });
}

/** Performs one sync: pulls by sequence number, then pushes the outbox. Not re-entrant. */
export class SyncEngine {
  private pageSize = MAX_PAGE_SIZE;

  constructor(
    private readonly replica: Replica,
    private readonly remote: RemoteRecords,
    private readonly timeoutMs = REQUEST_TIMEOUT_MS,
  ) {}

  async sync(listener: SyncListener = {}): Promise<void> {
    if (!(await this.replica.getCursor()).hasEssentials) {
      await this.replica.applyEssentials(
        await this.applyTimeout(this.remote.pullKinds(ESSENTIAL_KINDS)),
      );
    }
    listener.onEssentialsReady?.();
    await this.pullChanges(listener);
    await this.pushOutbox();
  }

  /** Returns whether the server had new records. */
  private async pullChanges(listener: SyncListener = {}): Promise<boolean> {
    let hasNewRecords = false;
    let headSeq: number | undefined;
    for (;;) {
      const { seq } = await this.replica.getCursor();
      const pageSize = this.pageSize;
      const { records, lastSeq } = await this.pullPage(seq);
      if (records.length === 0) return hasNewRecords;
      await this.replica.applyPage(records, { fromSeq: seq, toSeq: lastSeq });
      hasNewRecords = true;
      if (records.length === pageSize) {
        headSeq ??= await this.applyTimeout(this.remote.readHeadSeq());
        listener.onProgress?.(Math.min(1, lastSeq / headSeq));
      }
    }
  }

  // The page size adapts, so that a slow connection still makes progress.
  private async pullPage(afterSeq: number): Promise<RecordPage> {
    try {
      const page = await this.applyTimeout(this.remote.pullPage(afterSeq, this.pageSize));
      this.pageSize = Math.min(MAX_PAGE_SIZE, Math.ceil(this.pageSize * 1.25));
      return page;
    } catch (error) {
      if (error instanceof TimeoutError) this.pageSize = Math.ceil(this.pageSize / 2);
      throw error;
    }
  }

  private async pushOutbox(): Promise<void> {
    let batchSize = MAX_BATCH_SIZE;
    for (;;) {
      const batch = limitBatchLength(await this.replica.listUnsynced('pending', batchSize));
      if (batch.length === 0) return;
      const { seq } = await this.replica.getCursor();
      let result: PushResult;
      try {
        result = await this.applyTimeout(this.remote.pushBatch(seq, batch));
      } catch (error) {
        batchSize = await this.handlePushError(error, batch);
        continue;
      }
      if (result.isAccepted) {
        await this.replica.confirmPush(batch, { fromSeq: seq, toSeq: result.headSeq });
        batchSize = Math.min(MAX_BATCH_SIZE, batchSize * 2);
      } else if (result.headSeq < seq) {
        await this.replica.requeueAllRecords();
      } else if (!(await this.pullChanges())) {
        throw new Error(`sync/head is at ${result.headSeq} but no record follows seq ${seq}`);
      }
    }
  }

  /**
   * Returns the next batch size. Firestore reports a lost race, an invalid record and a network
   * failure with the same codes, so a pull tells them apart: it throws when the network is down.
   */
  private async handlePushError(error: unknown, batch: RecordEnvelope[]): Promise<number> {
    if (await this.pullChanges()) return batch.length;
    if (batch.length > 1) return Math.ceil(batch.length / 2);
    if (error instanceof TimeoutError) throw error;
    await this.replica.setUnsyncedState(batch, 'refused');
    return 1;
  }

  private applyTimeout<Result>(request: Promise<Result>): Promise<Result> {
    return pTimeout(request, { milliseconds: this.timeoutMs });
  }
}
