import { DisplayableError } from '../errors';

const DISPLAY_MESSAGES = {
  passwordProtected:
    'This PDF is password-protected. Save a copy without the password, or take a photo of it.',
  damaged: "This file is damaged and can't be opened. Try another copy, or take a photo of it.",
};

export class UnreadableFileError extends DisplayableError {
  readonly reason: keyof typeof DISPLAY_MESSAGES;

  constructor(reason: keyof typeof DISPLAY_MESSAGES) {
    super(`The file is unreadable: ${reason}`, DISPLAY_MESSAGES[reason]);
    this.reason = reason;
  }
}
