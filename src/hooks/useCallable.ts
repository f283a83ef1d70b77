import { useCallback } from 'react';
import { CallError, OFFLINE_MESSAGE } from '../../domain/contracts/callError';
import type { Contract, ContractRequest, ContractResponse } from '../../domain/contracts/contract';
import { useRuntime } from '../context/RuntimeContext';
import { callFunction } from '../services/callable.service';

export type CallServer = <Definition extends Contract>(
  contract: Definition,
  request: ContractRequest<Definition>,
) => Promise<ContractResponse<Definition>>;

/** Returns a function that calls a Cloud Function. Use `useAi` for functions that reach the model. */
export function useCallable(): CallServer {
  const runtime = useRuntime();
  return useCallback(
    async (contract, request) => {
      if (!runtime.isOnline.get()) throw new CallError(contract.name, 'offline', OFFLINE_MESSAGE);
      return callFunction(runtime.ports.firebase.functions, contract, request);
    },
    [runtime],
  );
}
