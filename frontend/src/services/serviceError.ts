/**
 * An expected failure, which the UI maps to its own text by `code`. The code is the server's, a
 * mutation's rejection code, or one of "offline", "server_unreachable" and "server_error".
 */
export class ServiceError extends Error {
  readonly code: string;

  constructor(code: string, message: string) {
    super(message);
    this.code = code;
  }
}

export function getErrorCode(error: unknown): string | null {
  return error instanceof ServiceError ? error.code : null;
}
