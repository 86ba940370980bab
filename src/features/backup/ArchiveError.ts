export type ArchiveErrorCode = 'not_an_export' | 'damaged' | 'newer_version';

/** A fault in the archive itself, as opposed to a failure of the phone's storage. */
export class ArchiveError extends Error {
  readonly code: ArchiveErrorCode;

  constructor(code: ArchiveErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'ArchiveError';
    this.code = code;
  }
}
