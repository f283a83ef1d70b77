import type { Transaction } from 'firebase-admin/firestore';
import { getReceiptReference } from './accounts';
import { firestore } from './admin';
import { createCallableError, createNoAccountError } from './callable';

export function getUtcDate(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, 10);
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
  const date = getUtcDate(Date.now());
  const usage: { date: string; count: number } | undefined = quotas.get(quotaName);
  const count = usage?.date === date ? usage.count : 0;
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
