// Errors that carry text for the user in addition to the technical message.

export class UserFacingError extends Error {
  /** Says what happened, in the user's words. */
  readonly userMessage: string;

  constructor(message: string, userMessage: string, options?: ErrorOptions) {
    super(message, options);
    this.userMessage = userMessage;
  }
}

/** Returns the text to show for `error`. A technical message is never shown. */
export function getUserMessage(
  error: unknown,
  fallbackMessage = 'Something went wrong. Nothing was changed.',
): string {
  return error instanceof UserFacingError ? error.userMessage : fallbackMessage;
}
