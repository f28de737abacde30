import { RESTORE_ADVICE } from './database/failures';
import { type Services, perServer } from './services';

/** What can be wrong with a server that still answers. Each needs somebody to look at it. */
export const TROUBLES = [
  'database_damaged',
  'disk_full',
  'backup_failed',
  'backup_overdue',
  'backup_shrank',
  'mail_failing',
  'clock_jumped',
] as const;

export type Trouble = (typeof TROUBLES)[number];

const ADVICE: Record<Trouble, string> = {
  database_damaged: `The database is damaged. ${RESTORE_ADVICE}`,
  disk_full: 'The disk is nearly full, so writes are refused until there is room in DATA_DIR.',
  backup_failed: 'The daily backup failed. It is tried again every ten minutes.',
  backup_overdue: 'There is no backup of today or yesterday.',
  backup_shrank:
    'The backup is less than half as large as earlier ones, so none is removed. ' +
    'If nothing was lost, move the larger ones out of DATA_DIR/backups.',
  mail_failing: 'Mail is not going out. Check SMTP_URL and MAIL_FROM.',
  clock_jumped: 'The clock has jumped by months. Nothing is erased or confirmed by age for a week.',
};

// In memory, so that it also works when nothing can be written. The next attempt after a restart
// finds the same trouble again.
const noted = perServer(() => new Map<Trouble, Date>());

/** Whoever tries the thing says how that went, so a trouble ends with the next success. */
export function noteTrouble(services: Services, kind: Trouble, isPresent: boolean): void {
  const troubles = noted(services);
  if (isPresent === troubles.has(kind)) return;
  if (isPresent) troubles.set(kind, services.now());
  else troubles.delete(kind);
  services.log.warn({ kind }, isPresent ? ADVICE[kind] : 'this trouble is over');
}

/** The most serious first. It asks the database nothing, so any scope may call it. */
export function listTroubles(services: Services): { kind: Trouble; since: Date }[] {
  const { folder } = services.connection;
  if (folder) {
    noteTrouble(services, 'disk_full', folder.isFull());
    noteTrouble(services, 'database_damaged', folder.isDamaged());
  }
  return TROUBLES.flatMap((kind) => {
    const since = noted(services).get(kind);
    return since ? [{ kind, since }] : [];
  });
}
