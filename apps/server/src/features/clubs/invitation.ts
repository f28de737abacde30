/** The club's link and QR code. Whoever registers through them is confirmed at once. */
import { sql } from 'kysely';
import { renderSVG } from 'uqr';
import type { ClubScope } from '../../platform/database/scopes';
import { Refusal } from '../../platform/refusal';
import { logAdminAction } from './admin-log';

export const invitationSecret = async ({ db }: ClubScope) =>
  (await db.selectFrom('club').select('invitation').executeTakeFirstOrThrow()).invitation;

export async function readInvitation(scope: ClubScope) {
  if (!scope.services.settings.hasPublicUrl) throw new Refusal('no_public_url');
  const url = `${scope.services.settings.publicUrl}/register?invite=${await invitationSecret(scope)}`;
  // Scanners need a quiet border of four modules.
  return { url, qrSvg: renderSVG(url, { ecc: 'M', border: 4 }) };
}

export async function renewInvitation(scope: ClubScope): Promise<void> {
  await sql`update club set invitation = default`.execute(scope.db);
  await logAdminAction(scope, 'invitation_renewed');
}
