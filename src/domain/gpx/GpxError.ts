export type GpxErrorCode =
  | 'unreadable'
  | 'notGpx'
  | 'truncated'
  | 'malformed'
  | 'unsupportedEncoding'
  | 'tooLarge'
  | 'tooDeep'
  | 'onlyWaypoints'
  | 'noTracks';

/** A file that cannot be imported. `code` selects the message that the user sees. */
export class GpxError extends Error {
  readonly code: GpxErrorCode;
  readonly lineNumber: number | undefined;

  constructor(code: GpxErrorCode, message: string, lineNumber?: number) {
    super(message);
    this.code = code;
    this.lineNumber = lineNumber;
  }
}
