import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { getDisplayMessage } from '../../domain/errors';
import { Observable } from '../helpers/observable.helper';
import type { Ports } from '../ports';
import { eraseAccountStorage, openAccountStorage } from '../storage/accountStorage';
import type { EncryptedStorage } from '../storage/encryptedStorage';
import { clearLastSession, readLastSession, writeLastSession } from '../storage/lastSession';
import { LocalValues } from '../storage/localValues';
import type { SosCard } from '../types/sosCard.type';
import { Account, type AccountIdentity } from './account.service';
import { readCachedSosCard } from './sosCard.service';

const EMAIL_NAME = 'email';

export type SessionState =
  | { status: 'loading' }
  | { status: 'unavailable'; message: string }
  | { status: 'signedOut' }
  | { status: 'signedIn'; account: Account };

/** Tracks which account is open. It relies on local data and never waits for Firebase Auth. */
export class Session {
  readonly state = new Observable<SessionState>({ status: 'loading' });
  /** Stays available after a plain sign-out. */
  readonly sosCard = new Observable<SosCard | undefined>(undefined);
  /** Firebase Auth's uid: undefined until it has loaded, null when it has no user. */
  readonly authUid = new Observable<string | null | undefined>(undefined);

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

  private async openStorage(uid: string): Promise<EncryptedStorage> {
    const storage = await openAccountStorage(this.ports, uid);
    this.sosCard.set(await readCachedSosCard(new LocalValues(storage)));
    return storage;
  }

  private async startAccount(identity: AccountIdentity, storage: EncryptedStorage): Promise<void> {
    const account = new Account(identity, this.ports, storage, this.sosCard);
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
