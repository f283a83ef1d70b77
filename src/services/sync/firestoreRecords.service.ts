import {
  collection,
  doc,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  runTransaction,
  where,
  type DocumentSnapshot,
  type Firestore,
  type QueryDocumentSnapshot,
} from 'firebase/firestore/lite';
import {
  fromRecordDocument,
  toRecordDocument,
  type RecordDocument,
  type RecordEnvelope,
} from '../../../domain/records/envelope';
import type { RemoteRecords } from './remoteRecords.type';

function toEnvelope(snapshot: QueryDocumentSnapshot): RecordEnvelope {
  return fromRecordDocument(snapshot.id, snapshot.data() as RecordDocument);
}

function getHeadSeq(head: DocumentSnapshot): number {
  if (!head.exists()) throw new Error('The sync/head document does not exist');
  return head.get('seq');
}

export function createFirestoreRecords(firestore: Firestore, uid: string): RemoteRecords {
  const headReference = doc(firestore, 'users', uid, 'sync', 'head');
  const recordsReference = collection(firestore, 'users', uid, 'records');

  return {
    async readHeadSeq() {
      return getHeadSeq(await getDoc(headReference));
    },

    async pullPage(afterSeq, pageSize) {
      const { docs } = await getDocs(
        query(recordsReference, where('seq', '>', afterSeq), orderBy('seq'), limit(pageSize)),
      );
      return {
        records: docs.map(toEnvelope),
        lastSeq: docs[docs.length - 1]?.get('seq') ?? afterSeq,
      };
    },

    async pullKinds(kinds) {
      const { docs } = await getDocs(query(recordsReference, where('kind', 'in', kinds)));
      return docs.map(toEnvelope);
    },

    pushBatch(cursorSeq, records) {
      return runTransaction(
        firestore,
        async transaction => {
          const headSeq = getHeadSeq(await transaction.get(headReference));
          if (headSeq !== cursorSeq) return { isAccepted: false, headSeq };
          records.forEach((record, index) => {
            transaction.set(
              doc(recordsReference, record.id),
              toRecordDocument(record, headSeq + index + 1),
            );
          });
          transaction.update(headReference, { seq: headSeq + records.length });
          return { isAccepted: true, headSeq: headSeq + records.length };
        },
        // The sync engine owns retries, because it must pull between attempts.
        { maxAttempts: 1 },
      );
    },
  };
}
