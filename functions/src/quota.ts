import { firestore } from './admin';
import { createCallableError } from './callable';

export function getUtcDate(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, 10);
}

/** Counts one use in `quotas/{uid}`, and throws when the UTC day's `limit` is already reached. */
export function consumeDailyQuota(uid: string, quotaName: string, limit: number): Promise<void> {
  const reference = firestore.doc(`quotas/${uid}`);
  const date = getUtcDate(Date.now());
  return firestore.runTransaction(async transaction => {
    const usage: { date: string; count: number } | undefined = (
      await transaction.get(reference)
    ).get(quotaName);
    const count = usage?.date === date ? usage.count : 0;
    if (count >= limit) {
      throw createCallableError(
        'resource-exhausted',
        `Quota ${quotaName} reached its limit of ${limit}`,
        "You've reached today's limit for this. Please try again tomorrow.",
      );
    }
    transaction.set(reference, { [quotaName]: { date, count: count + 1 } }, { merge: true });
  });
}
