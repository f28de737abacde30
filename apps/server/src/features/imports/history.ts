/** The imports that a club has made. The latest of each kind can be undone. */
import type { BookingChanges } from '@clubmatch/contract/import-files';
import type { ImportKind, ImportSummary, PastImport } from '@clubmatch/contract/import-history';
import { toClubIso } from '@clubmatch/domain/zone';
import type { ClubScope } from '../../platform/database/scopes';
import { notFound } from '../../platform/refusal';
import { logAdminAction } from '../clubs/admin-log';
import { personIn } from '../clubs/people';

interface NewImport {
  kind: ImportKind;
  summary: ImportSummary;
  bookings?: BookingChanges;
  /** Plain data, which is handed back when the import is undone. */
  undo: object;
}

/** For a change after which putting back what the latest import overwrote would be wrong. */
export async function closeUndo({ db }: ClubScope, kind: ImportKind): Promise<void> {
  await db
    .updateTable('importRun')
    .set({ undo: null })
    .where('kind', '=', kind)
    .where('undo', 'is not', null)
    .execute();
}

/** Logs an import, which takes the place of the one before it as the one to undo. Returns its id. */
export async function recordImport(
  scope: ClubScope,
  { kind, summary, bookings, undo }: NewImport,
): Promise<string> {
  await closeUndo(scope, kind);
  const details = String(summary.added + summary.changed + summary.removed);
  const logId = await logAdminAction(scope, `${kind}_imported`, details);
  const { id } = await scope.db
    .insertInto('importRun')
    .values({
      logId,
      kind,
      summary: JSON.stringify(summary),
      bookings: bookings && JSON.stringify(bookings),
      undo: JSON.stringify(undo),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

// The limit makes the planner look up each import's line, and never read the whole admin log.
const selectImports = ({ db }: ClubScope) =>
  db
    .selectFrom('importRun as run')
    .crossJoinLateral((query) =>
      query
        .selectFrom('adminAction')
        .select(['adminId', 'createdAt'])
        .whereRef('adminAction.id', '=', 'run.logId')
        .limit(1)
        .as('logged'),
    )
    .select(['run.id', 'kind', 'summary', 'undone', 'logged.createdAt'])
    .select(personIn('logged.adminId').as('admin'))
    .$narrowType<{ summary: ImportSummary }>();

/** At most one of each kind. */
export async function listUndoable(scope: ClubScope): Promise<PastImport[]> {
  const runs = await selectImports(scope).where('undo', 'is not', null).execute();
  return runs.map((run) => ({ ...run, at: toClubIso(scope.zone, run.createdAt), canUndo: true }));
}

export async function readImport(scope: ClubScope, id: string) {
  const { undo, createdAt, ...run } = await selectImports(scope)
    .select(['undo', 'bookings'])
    .$narrowType<{ bookings: BookingChanges | null }>()
    .where('run.id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  const at = toClubIso(scope.zone, createdAt);
  return { ...run, at, canUndo: undo !== null, undo: undo as unknown };
}

export async function markUndone({ db }: ClubScope, id: string): Promise<void> {
  await db
    .updateTable('importRun')
    .set({ undo: null, undone: true })
    .where('id', '=', id)
    .execute();
}
