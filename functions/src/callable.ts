import { logger } from 'firebase-functions';
import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableOptions,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import type {
  CallableErrorDetails,
  Contract,
  ContractRequest,
  ContractResponse,
} from '../../domain/contracts/contract';
import { getHeadReference } from './accounts';
import { firestore } from './admin';

export type Callable = CallableFunction<unknown, Promise<unknown>>;

export function createCallableError(
  code: FunctionsErrorCode,
  message: string,
  displayMessage: string,
): HttpsError {
  const details: CallableErrorDetails = { displayMessage };
  return new HttpsError(code, message, details);
}

export function createNoAccountError(): HttpsError {
  return createCallableError(
    'unauthenticated',
    'The caller has no account',
    'Please sign in again to use this.',
  );
}

// Error messages can quote user data, so only the name and stack frames are logged.
export function logUnexpectedError(functionName: string, error: unknown): void {
  const { name, stack = '' } =
    error instanceof Error ? error : new Error('A non-Error value was thrown');
  const frames = stack.split('\n').filter(line => line.startsWith('    at '));
  logger.error(`Callable ${functionName} threw ${name}`, { frames });
}

/** Defines a callable that needs no sign-in. It validates the request and masks unexpected errors. */
export function definePublicCallable<Definition extends Contract>(
  contract: Definition,
  options: CallableOptions,
  handler: (
    request: ContractRequest<Definition>,
    uid: string | undefined,
  ) => Promise<ContractResponse<Definition>>,
): Callable {
  return onCall(options, async ({ data, auth }) => {
    const request = contract.request.safeParse(data);
    if (!request.success) {
      const [issue] = request.error.issues;
      throw createCallableError(
        'invalid-argument',
        `Request field ${issue.path.join('.')} is invalid: ${issue.code}`,
        issue.message,
      );
    }
    try {
      return await handler(request.data as ContractRequest<Definition>, auth?.uid);
    } catch (error) {
      if (error instanceof HttpsError) throw error;
      logUnexpectedError(contract.name, error);
      throw createCallableError(
        'internal',
        'Unexpected server error',
        'Something went wrong on our side. Please try again.',
      );
    }
  });
}

/** Defines a callable for a signed-in caller whose account still exists. */
export function defineAccountCallable<Definition extends Contract>(
  contract: Definition,
  options: CallableOptions,
  handler: (
    request: ContractRequest<Definition>,
    uid: string,
  ) => Promise<ContractResponse<Definition>>,
): Callable {
  return definePublicCallable(contract, options, async (request, uid) => {
    // A deleted user's ID token stays valid for up to an hour.
    if (!uid || !(await getHeadReference(firestore, uid).get()).exists) {
      throw createNoAccountError();
    }
    return handler(request, uid);
  });
}
