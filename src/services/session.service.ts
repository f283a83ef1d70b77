import { Mutex } from 'async-mutex';
import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { getDisplayMessage } from '../../domain/errors';
import { Observable } from '../helpers/observable.helper';
import { cancelAllReminders } from '../notifications/reminders.service';
import type { Ports } from '../ports';
import { eraseAccountStorage, openAccountStorage } from '../storage/accountStorage';
import { addEarlierUid, listEarlierUids, removeEarlierUid } from '../storage/earlierAccounts';
import type { EncryptedStorage } from '../storage/encryptedStorage';
import { clearLastSession, readLastSession, writeLastSession } from '../storage/lastSession';
import { LocalValues } from '../storage/localValues';
import type { SosCard } from '../types/sosCard.type';
import { Account, type AccountIdentity } from './account.service';
import { isDeletionConfirmed, requestDeletion } from './accountDeletion.service';
import { readCachedSosCard } from './sosCard.service';

const EMAIL_NAME = 'email';

export type SessionState =
  | { status: 'loading' }
  | { status: 'unavailable'; message: string }
  | { status: 'signedOut' | 'deleted' }
  | { status: 'signedIn'; account: Account };

/** Tracks which account is open. It relies on local data and never waits for Firebase Auth. */
export class Session {
  readonly state = new Observable<SessionState>({ status: 'loading' });
  /** Stays available after a plain sign-out. */
  readonly sosCard = new Observable<SosCard | undefined>(undefined);
  /** Firebase Auth's uid: undefined until it has loaded, null when it has no user. */
  readonly authUid = new Observable<string | null | undefined>(undefined);
  // A deletion can be confirmed twice at the same time, or during a sign-in.
  private readonly mutex = new Mutex();

  constructor(private readonly ports: Ports) {
    onAuthStateChanged(ports.firebase.auth, user => this.authUid.set(user?.uid ?? null));
  }

  getAccount(): Account | undefined {
    const state = this.state.get();
    return state.status === 'signedIn' ? state.account : undefined;
  }

  /** Opens the last account. Call it again to retry from the `unavailable` state. */
  async restore(): Promise<void> {
    const openAccount = this.getAccount();
    this.state.set({ status: 'loading' });
    try {
      await openAccount?.close();
      const lastSession = await readLastSession(this.ports.keyValueStore);
      if (lastSession?.status === 'signedIn') {
        const storage = await this.openStorage(lastSession.uid);
        const email = (await new LocalValues(storage).read<string>(EMAIL_NAME)) ?? '';
        await this.startAccount({ uid: lastSession.uid, email }, storage);
      } else {
        // The last process may have died during its sign-out.
        this.reportFailure(cancelAllReminders(this.ports.notifier));
        if (lastSession?.status === 'signedOut') await this.openStorage(lastSession.uid);
        if (lastSession?.status === 'erasing') await this.eraseLastAccount(lastSession.uid);
        this.enterSignedOutState();
      }
      this.checkSignedOutAccounts();
    } catch (error) {
      this.ports.crashReporter.report(error);
      this.state.set({ status: 'unavailable', message: getDisplayMessage(error) });
    }
  }

  async signIn(email: string, customToken: string): Promise<void> {
    const { uid } = (await signInWithCustomToken(this.ports.firebase.auth, customToken)).user;
    await this.mutex.runExclusive(() => this.switchAccount({ uid, email }));
  }

  async signOut({ shouldErase }: { shouldErase: boolean }): Promise<void> {
    const account = this.getAccount();
    if (!account) return;
    const { uid } = account.identity;
    await writeLastSession(this.ports.keyValueStore, {
      uid,
      status: shouldErase ? 'erasing' : 'signedOut',
    });
    this.state.set({ status: 'loading' });
    try {
      await this.reportFailure(account.close());
      if (shouldErase) await this.eraseLastAccount(uid);
    } finally {
      this.enterSignedOutState();
    }
  }

  /** Erases this phone only once the server has confirmed the deletion. */
  async deleteAccount(uid: string): Promise<void> {
    await requestDeletion(this.ports.firebase.functions, uid);
    await this.eraseDeletedAccount(uid);
  }

  /** Erases the signed-out accounts on this phone that have been deleted. Never rejects. */
  async checkSignedOutAccounts(): Promise<void> {
    const { keyValueStore, crashReporter } = this.ports;
    try {
      const lastUid = (await readLastSession(keyValueStore))?.uid;
      for (const uid of new Set([lastUid, ...(await listEarlierUids(keyValueStore))])) {
        if (uid && uid !== this.getAccount()?.identity.uid) await this.eraseIfDeleted(uid);
      }
    } catch (error) {
      crashReporter.report(error);
    }
  }

  private async switchAccount({ uid, email }: AccountIdentity): Promise<void> {
    const { keyValueStore } = this.ports;
    const openAccount = this.getAccount();
    if (openAccount?.identity.uid === uid) {
      openAccount.sync.syncNow();
      return;
    }
    const lastSession = await readLastSession(keyValueStore);
    if (lastSession?.status === 'erasing') await this.eraseLastAccount(lastSession.uid);
    else if (lastSession && lastSession.uid !== uid)
      await addEarlierUid(keyValueStore, lastSession.uid);

    const storage = await this.openStorage(uid);
    await new LocalValues(storage).write(EMAIL_NAME, email);
    await writeLastSession(keyValueStore, { uid, status: 'signedIn' });
    await openAccount?.close();
    await this.startAccount({ uid, email }, storage);
  }

  private async eraseIfDeleted(uid: string): Promise<void> {
    if (await isDeletionConfirmed(this.ports.firebase.functions, uid))
      await this.eraseDeletedAccount(uid);
  }

  private eraseDeletedAccount(uid: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if ((await readLastSession(this.ports.keyValueStore))?.uid !== uid) {
        await this.eraseLocalData(uid);
        return;
      }
      if (this.getAccount()) await this.signOut({ shouldErase: true });
      else await this.eraseLastAccount(uid);
      this.state.set({ status: 'deleted' });
    });
  }

  private async openStorage(uid: string): Promise<EncryptedStorage> {
    const storage = await openAccountStorage(this.ports, uid);
    this.sosCard.set(await readCachedSosCard(new LocalValues(storage)));
    return storage;
  }

  private async startAccount(identity: AccountIdentity, storage: EncryptedStorage): Promise<void> {
    const account = new Account(identity, this.ports, storage, this.sosCard, () =>
      this.eraseIfDeleted(identity.uid),
    );
    await account.start();
    this.state.set({ status: 'signedIn', account });
  }

  private async eraseLastAccount(uid: string): Promise<void> {
    this.sosCard.set(undefined);
    await this.eraseLocalData(uid);
    await clearLastSession(this.ports.keyValueStore);
  }

  private async eraseLocalData(uid: string): Promise<void> {
    await this.ports.documentSharer.deleteExports();
    await eraseAccountStorage(this.ports, uid);
    await removeEarlierUid(this.ports.keyValueStore, uid);
  }

  // Also runs on a first launch, because the iOS keychain keeps the token across a reinstall.
  private enterSignedOutState(): void {
    this.state.set({ status: 'signedOut' });
    this.reportFailure(signOut(this.ports.firebase.auth));
  }

  private reportFailure(task: Promise<void>): Promise<void> {
    return task.catch(error => this.ports.crashReporter.report(error));
  }
}
