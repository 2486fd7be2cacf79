/** Values that the UI interpolates into the sentence for an error code. */
export type ErrorDetails = Record<string, string | number | string[]>;

/** An error with a technical `message` and a `code` that the UI maps to a sentence. */
export class CodedError<Code extends string = string> extends Error {
  readonly code: Code;
  readonly details: ErrorDetails;

  constructor(code: Code, message: string, options?: { details?: ErrorDetails; cause?: unknown }) {
    super(message, { cause: options?.cause });
    this.code = code;
    this.details = options?.details ?? {};
  }
}

export class CancellationError extends CodedError<"cancelled"> {
  constructor() {
    super("cancelled", "The task's AbortSignal was aborted.");
  }
}
