/** The imports that a club has made. The latest of each kind can be undone. */
import type { ImportKind, ImportSummary } from '@clubmatch/contract/import-history';
import type { ClubScope } from '../../platform/database/scopes';
import { logAdminAction } from '../clubs/admin-log';

interface NewImport {
  kind: ImportKind;
  summary: ImportSummary;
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
  { kind, summary, undo }: NewImport,
): Promise<string> {
  await closeUndo(scope, kind);
  const details = String(summary.added + summary.changed + summary.removed);
  const logId = await logAdminAction(scope, `${kind}_imported`, details);
  const { id } = await scope.db
    .insertInto('importRun')
    .values({ logId, kind, summary: JSON.stringify(summary), undo: JSON.stringify(undo) })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}
