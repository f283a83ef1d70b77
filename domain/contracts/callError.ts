import { DisplayableError } from '../errors';

export const OFFLINE_MESSAGE = 'Needs a connection.';

/** A failed call to a Cloud Function. */
export class CallError extends DisplayableError {
  /** A callable error code, `offline` or `ai-declined`. `data-loss` means an unusable reply. */
  readonly code: string;

  constructor(functionName: string, code: string, displayMessage: string) {
    super(`Callable ${functionName} failed with code ${code}`, displayMessage);
    this.code = code;
  }
}
