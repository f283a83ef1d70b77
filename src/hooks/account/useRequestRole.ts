import type { Role } from '../../../domain/contracts/account';
import { useAccount } from '../../context/AccountContext';
import { useAction, type Action } from '../useAction';

export function useRequestRole(role: Role): Action<[]> {
  const account = useAccount();
  return useAction(() => account.role.requestRole(role));
}
