import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import { getReceiptReference } from './accounts';
import { firestore } from './admin';
import { createCallableError, createNoAccountError } from './callable';

interface QuotaUsage {
  date: string;
  count: number;
}

export function getUtcDate(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, 10);
}

function getUsageToday(quotas: DocumentSnapshot, quotaName: string): QuotaUsage {
  const date = getUtcDate(Date.now());
  const usage: QuotaUsage | undefined = quotas.get(quotaName);
  return usage?.date === date ? usage : { date, count: 0 };
}

/** Like `consumeDailyQuota`. It writes, so call it after the transaction's other reads. */
export async function consumeQuotaInTransaction(
  transaction: Transaction,
  uid: string,
  quotaName: string,
  limit: number,
): Promise<void> {
  const [quotas, deletionReceipt] = await transaction.getAll(
    firestore.doc(`quotas/${uid}`),
    getReceiptReference(firestore, uid),
  );
  // Otherwise a call in flight during a deletion would re-create the account's documents.
  if (deletionReceipt.exists) throw createNoAccountError();
  const { date, count } = getUsageToday(quotas, quotaName);
  if (count >= limit) {
    throw createCallableError(
      'resource-exhausted',
      `Quota ${quotaName} reached its limit of ${limit}`,
      "You've reached today's limit for this. Please try again tomorrow.",
    );
  }
  transaction.set(quotas.ref, { [quotaName]: { date, count: count + 1 } }, { merge: true });
}

/** Counts one use in `quotas/{uid}`, and throws when the UTC day's `limit` is already reached. */
export function consumeDailyQuota(uid: string, quotaName: string, limit: number): Promise<void> {
  return firestore.runTransaction(transaction =>
    consumeQuotaInTransaction(transaction, uid, quotaName, limit),
  );
}

/** Gives back one of the UTC day's uses, after a failure that left the caller with nothing. */
export function refundDailyQuota(uid: string, quotaName: string): Promise<void> {
  return firestore.runTransaction(async transaction => {
    const quotas = await transaction.get(firestore.doc(`quotas/${uid}`));
    const { date, count } = getUsageToday(quotas, quotaName);
    if (count > 0) transaction.update(quotas.ref, { [quotaName]: { date, count: count - 1 } });
  });
}
