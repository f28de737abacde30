import { type Services, perServer } from './services';

/** What can be wrong with a server that still answers. Each needs somebody to look at it. */
export const TROUBLES = [
  'disk_full',
  'backup_failed',
  'backup_overdue',
  'mail_failing',
  'clock_jumped',
] as const;

export type Trouble = (typeof TROUBLES)[number];

// In memory, so that it also works when nothing can be written. The next attempt after a restart
// finds the same trouble again.
const noted = perServer(() => new Map<Trouble, Date>());

/** Whoever tries the thing says how that went, so a trouble ends with the next success. */
export function noteTrouble(services: Services, kind: Trouble, isPresent: boolean): void {
  const troubles = noted(services);
  if (!isPresent) troubles.delete(kind);
  else if (!troubles.has(kind)) troubles.set(kind, services.now());
}

/** The most serious first. It asks the database nothing, so any scope may call it. */
export function listTroubles(services: Services): { kind: Trouble; since: Date }[] {
  return TROUBLES.flatMap((kind) => {
    const since = noted(services).get(kind);
    return since ? [{ kind, since }] : [];
  });
}
