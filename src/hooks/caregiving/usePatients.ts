import { useCallback } from 'react';
import {
  loadSharedRecords,
  type SharedRecords,
  type Sharing,
} from '../../../domain/caregiving/sharing';
import type { LinkedPatient, PatientList } from '../../../domain/contracts/caregiving';
import { RECORD_KINDS } from '../../../domain/records';
import { useAccount } from '../../context/AccountContext';
import type { RecordStore } from '../../storage/recordStore';
import { createStoreReader } from '../../storage/storeReader';
import { useToday } from '../useClock';
import { useObservable } from '../useObservable';
import { useServerQuery, type ServerQuery } from '../useServerQuery';
import { useStoreQuery, type QueryResult } from '../useStoreQuery';

export function usePatientList(): ServerQuery<PatientList> {
  const { patients } = useAccount();
  const query = useServerQuery(useCallback(() => patients.refreshList(), [patients]));
  // The shared list also reflects a revoke that another screen noticed.
  return { ...query, data: useObservable(patients.list) };
}

/** Undefined once the server has said that access to `patientId` is removed. */
export function useLinkedPatient(patientId: string): LinkedPatient | undefined {
  const list = useObservable(useAccount().patients.list);
  return list?.patients.find(patient => patient.patientId === patientId);
}

export function usePatientRecords(patientId: string): ServerQuery<SharedRecords | undefined> {
  const { patients } = useAccount();
  const today = useToday();
  return useServerQuery(
    useCallback(() => patients.loadRecords(patientId, today), [patients, patientId, today]),
  );
}

/** The signed-in patient's own records, as a caregiver with these switches would get them. */
export function usePreviewRecords({
  shareMeds,
  shareSymptoms,
}: Sharing): QueryResult<SharedRecords> {
  const today = useToday();
  const load = useCallback(
    (store: RecordStore) =>
      loadSharedRecords(createStoreReader(store), { shareMeds, shareSymptoms }, today),
    [shareMeds, shareSymptoms, today],
  );
  return useStoreQuery(RECORD_KINDS, load);
}
