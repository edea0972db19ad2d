/** Each code is also a key under `backup.errors` in the translations. */
export type BackupErrorCode =
  | 'unreadable'
  | 'foreign'
  | 'damaged'
  | 'unsafePath'
  | 'newerVersion'
  | 'unknownShop'
  | 'insufficientSpace';

/** A failure of a backup or a restore whose cause the user can act on. */
export class BackupError extends Error {
  override readonly name = 'BackupError';
  readonly code: BackupErrorCode;

  constructor(code: BackupErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

export class InsufficientSpaceError extends BackupError {
  readonly missingBytes: number;

  constructor(requiredBytes: number, availableBytes: number) {
    super(
      'insufficientSpace',
      `requiredBytes ${requiredBytes} exceeds availableBytes ${availableBytes}`,
    );
    this.missingBytes = requiredBytes - availableBytes;
  }
}
