import type { ListRatings } from '@clubmatch/domain/known-levels';
import { sql } from 'kysely';
import {
  type PersonalLink,
  confirmsEntry,
  openPersonalLink,
} from '../../features/accounts/personal-links';
import { readSetting, selectListed } from '../../features/invitations/listed';
import { readPlayInvite } from '../../features/invitations/play-invite-view';
import { withinReach } from '../../features/members/reach';
import { findRecipient } from '../../features/notifications/mail/recipients';
import { inClub, inSystem } from '../../platform/database/scopes';
import { digest } from '../../platform/digest';
import { notFound } from '../../platform/refusal';
import type { Services } from '../../platform/services';

/** The link's reader is somebody on the list, or the member that they have become. */
async function withReader(services: Services, token: string, link: PersonalLink) {
  const { clubId, memberId, federationNo, playInviteId } = link;
  const member = memberId ? await findRecipient(services, { clubId, memberId }) : undefined;
  return inClub(services, clubId, 'read', async (scope) => {
    const listed = await selectListed(scope)
      .select(sql<ListRatings>`entry.ratings`.as('ratings'))
      .where('entry.federationNo', '=', federationNo)
      .executeTakeFirst();
    const reader = member?.address
      ? digest(member.address).equals(link.address) && { name: member.name, email: member.address }
      : listed && confirmsEntry(link, listed) && { name: listed.fullName, email: listed.email };
    if (!reader) throw notFound();
    const invite = playInviteId ? await readPlayInvite(scope, playInviteId) : undefined;
    if (
      member &&
      invite &&
      (await withinReach({ ...scope, ...member }, [invite.memberId])).length === 0
    )
      throw notFound();
    const { clubName } = await readSetting(scope);
    const courts = await scope.db.selectFrom('court').select('sport').distinct().execute();
    const sports = courts.map(({ sport }) => sport);
    const ratings = listed?.ratings ?? {};
    return { ...reader, sports, ratings, token, link, member, invite, clubName, zone: scope.zone };
  });
}

export async function openJoinLink(services: Services, token: string) {
  const readLink = () => inSystem(services, (scope) => openPersonalLink(scope, 'join', token));
  const link = await readLink();
  return withReader(services, token, link).catch(async (error: unknown) => {
    // An earlier tap may have registered the reader since the link was read.
    const latest = await readLink();
    if (latest.memberId === link.memberId) throw error;
    return withReader(services, token, latest);
  });
}

export type Opened = Awaited<ReturnType<typeof openJoinLink>>;
