/**
 * A failed call to a server. `code` is the server's error code, or one of "unreachable",
 * "timeout", "cancelled" and "invalid_response".
 */
export class ServiceError extends Error {
  readonly code: string;

  constructor(code: string, message = `Request failed with code ${code}`) {
    super(message);
    this.name = 'ServiceError';
    this.code = code;
  }
}

export function getErrorCode(error: unknown): string | null {
  return error instanceof ServiceError ? error.code : null;
}
