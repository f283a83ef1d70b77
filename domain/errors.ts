const DEFAULT_DISPLAY_MESSAGE = 'Something went wrong. Please try again.';

/** Carries a technical `message` for developers and a `displayMessage` for the user. */
export class DisplayableError extends Error {
  readonly displayMessage: string;

  constructor(message: string, displayMessage: string) {
    super(message);
    this.displayMessage = displayMessage;
  }
}

export function getDisplayMessage(error: unknown): string {
  return error instanceof DisplayableError ? error.displayMessage : DEFAULT_DISPLAY_MESSAGE;
}
