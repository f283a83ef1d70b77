import { FunctionsError, httpsCallable, type Functions } from 'firebase/functions';
import pTimeout, { TimeoutError } from 'p-timeout';
import type {
  CallableErrorDetails,
  Contract,
  ContractRequest,
  ContractResponse,
} from '../../domain/contracts/contract';
import { CallError, OFFLINE_MESSAGE } from '../../domain/contracts/callError';

const CALL_TIMEOUT_MS = 30_000;

function toCallError(functionName: string, error: unknown): CallError {
  if (error instanceof TimeoutError) {
    return new CallError(
      functionName,
      'deadline-exceeded',
      'That took too long. Please try again.',
    );
  }
  if (error instanceof FunctionsError && error.details) {
    const { displayMessage } = error.details as CallableErrorDetails;
    return new CallError(functionName, error.code.replace('functions/', ''), displayMessage);
  }
  // The server attaches details to every error, so their absence means that it was not reached.
  return new CallError(functionName, 'offline', OFFLINE_MESSAGE);
}

/** Calls a Cloud Function and validates both payloads. Rejects only with `CallError`. */
export async function callFunction<Definition extends Contract>(
  functions: Functions,
  contract: Definition,
  request: ContractRequest<Definition>,
): Promise<ContractResponse<Definition>> {
  const parsedRequest = contract.request.safeParse(request);
  if (!parsedRequest.success) {
    throw new CallError(contract.name, 'invalid-argument', parsedRequest.error.issues[0].message);
  }
  // The SDK would encode undefined as null, which optional fields reject.
  const payload = JSON.parse(JSON.stringify(parsedRequest.data));
  // The SDK's own timeout starts only after the token refresh, which can hang.
  const result = await pTimeout(httpsCallable(functions, contract.name)(payload), {
    milliseconds: CALL_TIMEOUT_MS,
  }).catch(error => {
    throw toCallError(contract.name, error);
  });
  const parsedResponse = contract.response.safeParse(result.data);
  if (!parsedResponse.success) {
    throw new CallError(contract.name, 'data-loss', "Couldn't read the answer. Please try again.");
  }
  return parsedResponse.data as ContractResponse<Definition>;
}
