/** What Postgres's error codes (appendix A of its manual) mean for whoever runs the server. */

const codeOf = (error: unknown): string | undefined =>
  error instanceof Error
    ? 'severity' in error && 'code' in error
      ? String(error.code)
      : codeOf(error.cause)
    : undefined;

const DISK_FULL = '53100';
const READ_ONLY = '25006';
const DAMAGE = ['XX001', 'XX002', '58P01'];

export const RESTORE_ADVICE =
  'To go back to a backup, stop the server and run: clubmatch restore FILE --replace. ' +
  'The daily backups are in DATA_DIR/backups.';

/** The embedded database's folder cannot be used as it is. */
export class DamagedDatabaseError extends Error {
  constructor(folder: string, reason: string, options?: ErrorOptions) {
    super(`The database in ${folder} cannot be used: ${reason}. ${RESTORE_ADVICE}`, options);
    this.name = 'DamagedDatabaseError';
  }
}

export const isDamage = (error: unknown): boolean =>
  error instanceof DamagedDatabaseError || DAMAGE.includes(codeOf(error) ?? '');

export const isOutOfRoom = (error: unknown): boolean => codeOf(error) === DISK_FULL;

/** Rewords an error of the embedded database, before whoever ran the query gets it. */
export function nameTheCause(error: Error, isDiskFull: () => boolean): void {
  if (isDamage(error)) {
    error.message = `The database is damaged: ${error.message}. ${RESTORE_ADVICE}`;
  } else if (codeOf(error) === READ_ONLY && isDiskFull()) {
    const message = 'The disk is nearly full, so nothing can be written until there is room.';
    Object.assign(error, { code: DISK_FULL, message });
  }
}
