import type { Functions } from 'firebase/functions';
import { deleteAccountContract, getDeletionStatusContract } from '../../domain/contracts/account';
import { callFunction } from './callable.service';

const STATUS_POLL_INTERVAL_MS = 2000;

/** False for every failed request, so that no network error can erase a phone. */
export function isDeletionConfirmed(functions: Functions, uid: string): Promise<boolean> {
  return callFunction(functions, getDeletionStatusContract, { uid }).then(
    ({ isDeleted }) => isDeleted,
    () => false,
  );
}

/** Resolves once the server has begun the deletion, because erasing years of records is slow. */
export async function requestDeletion(functions: Functions, uid: string): Promise<void> {
  let timer: ReturnType<typeof setInterval> | undefined;
  const earlyConfirmation = new Promise<void>(resolve => {
    timer = setInterval(async () => {
      if (await isDeletionConfirmed(functions, uid)) resolve();
    }, STATUS_POLL_INTERVAL_MS);
  });
  try {
    await Promise.race([
      callFunction(functions, deleteAccountContract, { uid }),
      earlyConfirmation,
    ]).finally(() => clearInterval(timer));
  } catch (error) {
    // The answer can be lost, or arrive too late, after the server has started the deletion.
    if (!(await isDeletionConfirmed(functions, uid))) throw error;
  }
}
