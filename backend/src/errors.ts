/** An error that is the client's to handle. Its `code` and `message` are the reply body. */
export class RequestError extends Error {
  readonly statusCode: number;
  readonly code: string;

  constructor(statusCode: number, code: string, message: string) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
  }
}

export class InvalidRequestError extends RequestError {
  constructor(message: string) {
    super(400, 'invalid_request', message);
  }
}

export class UnauthorizedError extends RequestError {
  constructor(code: string, message: string) {
    super(401, code, message);
  }
}

export class ForbiddenError extends RequestError {
  constructor(code: string, message: string) {
    super(403, code, message);
  }
}

export class NotFoundError extends RequestError {
  constructor(code: string, message: string) {
    super(404, code, message);
  }
}

export class ConflictError extends RequestError {
  constructor(code: string, message: string) {
    super(409, code, message);
  }
}

export class RateLimitError extends RequestError {
  readonly retryAfterSeconds: number;

  constructor(message: string, retryAfterSeconds: number) {
    super(429, 'rate_limited', message);
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
