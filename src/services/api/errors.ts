/** The server gave no answer, so whether it acted is unknown. */
export class NoAnswerError extends Error {
  /** `foreign` is a reply from something else, such as a venue's Wi-Fi portal. */
  readonly reason: 'noAddress' | 'unreachable' | 'slow' | 'foreign';

  constructor(reason: NoAnswerError['reason']) {
    super(`No answer from the server: ${reason}`);
    this.reason = reason;
  }
}

/** The server answered, and the answer is no. */
export class RefusedError extends Error {
  readonly status: number;
  readonly code: string;
  readonly retryAfterMs: number;

  constructor(status: number, error: { code: string; message: string }, retryAfterMs = 0) {
    super(error.message);
    this.status = status;
    this.code = error.code;
    this.retryAfterMs = retryAfterMs;
  }
}

export function isRefusal(error: unknown, status: number): error is RefusedError {
  return error instanceof RefusedError && error.status === status;
}
