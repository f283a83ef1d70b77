import { Mutex } from 'async-mutex';
import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import pTimeout from 'p-timeout';
import { deleteAccountContract, getDeletionStatusContract } from '../../domain/contracts/account';
import { getDisplayMessage } from '../../domain/errors';
import { Observable } from '../helpers/observable.helper';
import type { Ports } from '../ports';
import { eraseAccountStorage, openAccountStorage } from '../storage/accountStorage';
import type { EncryptedStorage } from '../storage/encryptedStorage';
import { clearLastSession, readLastSession, writeLastSession } from '../storage/lastSession';
import { LocalValues } from '../storage/localValues';
import type { SosCard } from '../types/sosCard.type';
import { Account, type AccountIdentity } from './account.service';
import { callFunction } from './callable.service';
import { readCachedSosCard } from './sosCard.service';

const EMAIL_NAME = 'email';
const DELETION_CHECK_DELAY_MS = 2000;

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
  // A failed sync and the delete button can learn of one deletion at the same time.
  private readonly deletionMutex = new Mutex();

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
        return;
      }
      if (lastSession?.status === 'signedOut') await this.openStorage(lastSession.uid);
      if (lastSession?.status === 'erasing') await this.eraseLocalData(lastSession.uid);
      this.enterSignedOutState();
      if (lastSession?.status === 'signedOut') {
        this.eraseIfDeleted(lastSession.uid).catch(error => this.ports.crashReporter.report(error));
      }
    } catch (error) {
      this.ports.crashReporter.report(error);
      this.state.set({ status: 'unavailable', message: getDisplayMessage(error) });
    }
  }

  async signIn(email: string, customToken: string): Promise<void> {
    const { uid } = (await signInWithCustomToken(this.ports.firebase.auth, customToken)).user;
    const openAccount = this.getAccount();
    if (openAccount?.identity.uid === uid) {
      openAccount.sync.syncNow();
      return;
    }
    const storage = await this.openStorage(uid);
    await new LocalValues(storage).write(EMAIL_NAME, email);
    await writeLastSession(this.ports.keyValueStore, { uid, status: 'signedIn' });
    await openAccount?.close();
    await this.startAccount({ uid, email }, storage);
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
      await account.close();
      if (shouldErase) await this.eraseLocalData(uid);
    } finally {
      this.enterSignedOutState();
    }
  }

  /** Erases this phone only once the server has confirmed the deletion. */
  async deleteAccount(uid: string): Promise<void> {
    const request = callFunction(this.ports.firebase.functions, deleteAccountContract, { uid });
    try {
      // Erasing years of records is slow, and the phone need not wait once the deletion has begun.
      await pTimeout(request, {
        milliseconds: DELETION_CHECK_DELAY_MS,
        fallback: async () => (await this.isDeletionConfirmed(uid)) || request,
      });
    } catch (error) {
      // The answer can be lost, or arrive too late, after the server has started the deletion.
      if (!(await this.isDeletionConfirmed(uid))) throw error;
    }
    await this.eraseDeletedAccount(uid);
  }

  /** False for every failed request, so that no network error can erase a phone. */
  private isDeletionConfirmed(uid: string): Promise<boolean> {
    return callFunction(this.ports.firebase.functions, getDeletionStatusContract, { uid }).then(
      ({ isDeleted }) => isDeleted,
      () => false,
    );
  }

  private async eraseIfDeleted(uid: string): Promise<void> {
    if (await this.isDeletionConfirmed(uid)) await this.eraseDeletedAccount(uid);
  }

  private eraseDeletedAccount(uid: string): Promise<void> {
    return this.deletionMutex.runExclusive(async () => {
      // Another account may have signed in while the server was being asked.
      if ((await readLastSession(this.ports.keyValueStore))?.uid !== uid) {
        await eraseAccountStorage(this.ports, uid);
        return;
      }
      if (this.getAccount()) await this.signOut({ shouldErase: true });
      else await this.eraseLocalData(uid);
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

  private async eraseLocalData(uid: string): Promise<void> {
    this.sosCard.set(undefined);
    await this.ports.documentSharer.deleteExports();
    await eraseAccountStorage(this.ports, uid);
    await clearLastSession(this.ports.keyValueStore);
  }

  // Also runs on a first launch, because the iOS keychain keeps the token across a reinstall.
  private enterSignedOutState(): void {
    this.state.set({ status: 'signedOut' });
    signOut(this.ports.firebase.auth).catch(error => this.ports.crashReporter.report(error));
  }
}
