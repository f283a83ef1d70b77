import { collection, getDocs, orderBy, query, where } from 'firebase/firestore/lite';
import pTimeout from 'p-timeout';
import {
  loadSharedRecords,
  type RecordReader,
  type SharedRecords,
} from '../../domain/caregiving/sharing';
import { listPatientsContract, type PatientList } from '../../domain/contracts/caregiving';
import { DisplayableError } from '../../domain/errors';
import type { LocalDate } from '../../domain/time/localTime';
import { Observable } from '../helpers/observable.helper';
import type { FirebaseClients } from '../ports/firebaseClients';
import { callFunction } from './callable.service';
import { REQUEST_TIMEOUT_MS } from './sync/syncEngine.service';

/** The patients whom this account cares for. Their data is held in memory and never stored. */
export class PatientService {
  /** Changes only on an answer from the server, so a failed request never looks like a revoke. */
  readonly list = new Observable<PatientList | undefined>(undefined);
  private requestCount = 0;
  private appliedRequestNumber = 0;

  constructor(private readonly firebase: FirebaseClients) {}

  async refreshList(): Promise<PatientList> {
    const requestNumber = ++this.requestCount;
    const list = await callFunction(this.firebase.functions, listPatientsContract, {});
    // A late answer must not bring back a patient whom a newer answer removed.
    if (requestNumber > this.appliedRequestNumber) {
      this.appliedRequestNumber = requestNumber;
      this.list.set(list);
    }
    return list;
  }

  /** Call this when the server has refused access to `patientId`. */
  removePatient(patientId: string): void {
    const list = this.list.get();
    this.appliedRequestNumber = this.requestCount;
    this.list.set(
      list && { ...list, patients: list.patients.filter(other => other.patientId !== patientId) },
    );
  }

  /** Checks the link, then reads what it shares. Resolves to undefined when access is removed. */
  async loadRecords(patientId: string, today: LocalDate): Promise<SharedRecords | undefined> {
    const patient = (await this.refreshList()).patients.find(
      other => other.patientId === patientId,
    );
    if (!patient) return undefined;
    try {
      return await pTimeout(loadSharedRecords(this.createReader(patientId), patient, today), {
        milliseconds: REQUEST_TIMEOUT_MS,
      });
    } catch {
      throw new DisplayableError(
        'Reading the shared records failed',
        "Couldn't load what is shared with you. Check your connection and try again.",
      );
    }
  }

  private createReader(patientId: string): RecordReader {
    return async (kind, from = '') => {
      const { docs } = await getDocs(
        query(
          collection(this.firebase.firestore, 'users', patientId, 'records'),
          where('kind', '==', kind),
          where('deleted', '==', false),
          where('at', '>=', from),
          orderBy('at', 'desc'),
        ),
      );
      return docs.map(snapshot => snapshot.get('data'));
    };
  }
}
