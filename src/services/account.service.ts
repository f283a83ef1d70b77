import { RECORD_KINDS, type RecordKind } from '../../domain/records';
import type { Observable } from '../helpers/observable.helper';
import { ReminderService } from '../notifications/reminders.service';
import type { Ports } from '../ports';
import type { EncryptedStorage } from '../storage/encryptedStorage';
import { LocalValues } from '../storage/localValues';
import { RecordStore } from '../storage/recordStore';
import { RecordTable } from '../storage/recordTable';
import { Replica } from '../storage/replica';
import type { SosCard } from '../types/sosCard.type';
import { AttachmentCleanup } from './attachmentCleanup.service';
import { ATTACHMENT_KINDS, AttachmentService } from './attachments.service';
import { exportRecordsAsJson } from './export/recordExport.service';
import { PatientService } from './patients.service';
import { ReportService } from './reports.service';
import { RoleService } from './role.service';
import { SOS_CARD_KINDS, buildSosCard, cacheSosCard } from './sosCard.service';
import { createFirestoreRecords } from './sync/firestoreRecords.service';
import { SyncEngine } from './sync/syncEngine.service';
import { SyncScheduler } from './sync/syncScheduler.service';

export interface AccountIdentity {
  uid: string;
  email: string;
}

/** The signed-in account's store and the background services that depend on it. */
export class Account {
  readonly store: RecordStore;
  readonly localValues: LocalValues;
  readonly replica: Replica;
  readonly sync: SyncScheduler;
  readonly reminders: ReminderService;
  readonly attachments: AttachmentService;
  readonly attachmentCleanup: AttachmentCleanup;
  readonly reports: ReportService;
  readonly role: RoleService;
  readonly patients: PatientService;
  private readonly table: RecordTable;
  private isClosed = false;

  constructor(
    readonly identity: AccountIdentity,
    private readonly ports: Ports,
    private readonly storage: EncryptedStorage,
    private readonly sosCard: Observable<SosCard | undefined>,
    private readonly onSyncFailure: () => Promise<unknown>,
  ) {
    this.table = new RecordTable(storage);
    this.store = new RecordStore(this.table, ports.clock);
    this.localValues = new LocalValues(storage);
    this.replica = new Replica(this.table);
    this.reminders = new ReminderService(ports, this.store);
    this.attachments = new AttachmentService(
      ports.fileStore,
      this.store,
      identity.uid,
      this.localValues,
    );
    this.reports = new ReportService(ports, this.store, this.attachments);
    this.role = new RoleService(ports.firebase, this.localValues, identity.uid);
    this.patients = new PatientService(ports.firebase);
    this.sync = new SyncScheduler({
      engine: new SyncEngine(
        this.replica,
        createFirestoreRecords(ports.firebase.firestore, identity.uid),
      ),
      replica: this.replica,
      localValues: this.localValues,
      clock: ports.clock,
    });
    this.attachmentCleanup = new AttachmentCleanup(
      this.attachments,
      this.sync,
      ports.crashReporter,
    );
  }

  /** Resolves from local data alone; network work continues in the background. */
  async start(): Promise<void> {
    await this.sync.loadStatus();
    await this.role.loadCachedRole();
    this.runAfterEachSync(() => this.checkAccount());
    this.store.subscribe(RECORD_KINDS, ({ origin }) => {
      if (origin === 'local' || origin === 'repair')
        this.runInBackground(() => this.sync.handleLocalChange());
    });
    this.store.subscribe(ATTACHMENT_KINDS, ({ origin }) => {
      if (origin !== 'push') this.attachmentCleanup.scheduleCleanup();
    });
    this.attachmentCleanup.scheduleCleanup();
    this.deriveFromRecords(SOS_CARD_KINDS, () => this.refreshSosCard());
    this.deriveFromRecords(this.reminders.kinds, () => this.reminders.reconcile());
    this.sync.syncNow();
  }

  handleForeground(): void {
    this.sync.syncNow();
    this.runInBackground(() => this.reminders.rescheduleAll());
  }

  exportJson(onProgress: (fraction: number) => void): Promise<string> {
    const header = { email: this.identity.email, exportedAt: this.ports.clock.now().toISOString() };
    return exportRecordsAsJson(this.table, header, onProgress);
  }

  async close(): Promise<void> {
    this.isClosed = true;
    this.sync.stop();
    this.storage.close();
    await this.attachmentCleanup.stop();
    await this.reminders.stop();
  }

  /** Runs `derive` now, in case the last process died before it, and after each data change. */
  private deriveFromRecords(kinds: readonly RecordKind[], derive: () => Promise<void>): void {
    this.runInBackground(derive);
    this.store.subscribe(kinds, ({ origin }) => {
      if (origin !== 'push') this.runInBackground(derive);
    });
  }

  private runAfterEachSync(task: () => Promise<void>): void {
    let wasSyncing = false;
    this.sync.status.subscribe(({ isSyncing }) => {
      if (wasSyncing && !isSyncing) this.runInBackground(task);
      wasSyncing = isSyncing;
    });
  }

  // The role matters only until the account has a patient profile.
  private async checkAccount(): Promise<void> {
    if (this.sync.status.get().failureCount > 0) await this.onSyncFailure();
    else if (!(await this.store.get('profile'))) await this.role.refreshRole();
  }

  private async refreshSosCard(): Promise<void> {
    const card = await buildSosCard(this.store);
    if (!card || this.isClosed) return;
    this.sosCard.set(card);
    await cacheSosCard(this.localValues, card);
  }

  private runInBackground(task: () => Promise<void>): void {
    if (!this.isClosed) task().catch(error => this.ports.crashReporter.report(error));
  }
}
