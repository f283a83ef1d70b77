import { Mutex } from 'async-mutex';
import { doc, getDoc } from 'firebase/firestore/lite';
import pTimeout from 'p-timeout';
import { requestRoleContract, type Role } from '../../domain/contracts/account';
import { Observable } from '../helpers/observable.helper';
import type { FirebaseClients } from '../ports/firebaseClients';
import type { LocalValues } from '../storage/localValues';
import { callFunction } from './callable.service';
import { REQUEST_TIMEOUT_MS } from './sync/syncEngine.service';

const ROLE_NAME = 'role';

interface RoleStatus {
  /** Undefined until the server has answered once on this phone. */
  role?: Role;
  hasFailed: boolean;
}

/** The phone's copy of the role that the server holds. */
export class RoleService {
  readonly status = new Observable<RoleStatus>({ hasFailed: false });
  // Keeps a slow read from overwriting a later change.
  private readonly mutex = new Mutex();

  constructor(
    private readonly firebase: FirebaseClients,
    private readonly localValues: LocalValues,
    private readonly uid: string,
  ) {}

  async loadCachedRole(): Promise<void> {
    this.status.set({ role: await this.localValues.read<Role>(ROLE_NAME), hasFailed: false });
  }

  /** Failures are reported through `status`. */
  refreshRole(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      try {
        const user = await pTimeout(getDoc(doc(this.firebase.firestore, 'users', this.uid)), {
          milliseconds: REQUEST_TIMEOUT_MS,
        });
        await this.saveRole(user.get('role'));
      } catch {
        this.status.set({ ...this.status.get(), hasFailed: true });
      }
    });
  }

  requestRole(role: Role): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await callFunction(this.firebase.functions, requestRoleContract, { role });
      await this.saveRole(role);
    });
  }

  private async saveRole(role: Role): Promise<void> {
    await this.localValues.write(ROLE_NAME, role);
    this.status.set({ role, hasFailed: false });
  }
}
