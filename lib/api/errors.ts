/** The request produced no complete response. */
export class NetworkError extends Error {
  name = 'NetworkError';
}

export class TimeoutError extends NetworkError {
  name = 'TimeoutError';
}

/** The response is not a success. `code` is null unless the body is the API's own error format. */
export class ResponseError extends Error {
  name = 'ResponseError';
  readonly status: number;
  readonly code: string | null;

  constructor(status: number, code: string | null) {
    super(`unexpected response with status ${status} and code ${code}`);
    this.status = status;
    this.code = code;
  }
}

/** The server rejected the access token, and there is no valid refresh token. */
export class SessionExpiredError extends Error {
  name = 'SessionExpiredError';
}
