import type { RecordEnvelope } from '../../../domain/records/envelope';

export interface RecordPage {
  records: RecordEnvelope[];
  lastSeq: number;
}

export interface PushResult {
  /** False when the server's sequence number differed from the cursor; nothing was written. */
  isAccepted: boolean;
  headSeq: number;
}

/** One account's records on the server. */
export interface RemoteRecords {
  readHeadSeq(): Promise<number>;
  pullPage(afterSeq: number, pageSize: number): Promise<RecordPage>;
  pullKinds(kinds: string[]): Promise<RecordEnvelope[]>;
  pushBatch(cursorSeq: number, records: RecordEnvelope[]): Promise<PushResult>;
}
