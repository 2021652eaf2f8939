/** A refusal whose message is written for the person who made the request. */
export class RefusalError extends Error {
  /** `fieldName` is the form field beside which the back office shows the message. */
  constructor(
    message: string,
    readonly fieldName?: string,
  ) {
    super(message);
  }
}

export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
  ) {
    super(message);
  }
}

/** The message of a RefusalError. Any other `error` is thrown again. */
export function getRefusalMessage(error: unknown): string {
  if (error instanceof RefusalError) return error.message;
  throw error;
}
