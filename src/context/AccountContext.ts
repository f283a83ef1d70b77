import type { Account } from '../services/account.service';
import type { RecordStore } from '../storage/recordStore';
import type { StoredRecord } from '../types/record.type';
import { createRequiredContext } from './createRequiredContext';

export const [AccountContext, useAccount] = createRequiredContext<Account>('AccountContext');

/** Has a value once the account has finished patient onboarding. */
export const [ProfileContext, useProfile] =
  createRequiredContext<StoredRecord<'profile'>>('ProfileContext');

export function useStore(): RecordStore {
  return useAccount().store;
}
