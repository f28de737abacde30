import { HOUR } from '@clubmatch/domain/dates';
import { isNearlyEmpty } from '@clubmatch/domain/invitations';
import { isRepeat } from '../../platform/client-ids';
import { inSystem } from '../../platform/database/scopes';
import { forAnyone, forMember, forSlowWork } from '../../platform/http/implement';
import { Refusal, notFound } from '../../platform/refusal';
import { defineThrottle } from '../../platform/throttle';
import { logAdminAction } from '../clubs/admin-log';
import { readProgress } from '../clubs/set-up';
import { findRecipient } from '../notifications/mail/recipients';
import { readSetting } from './listed';
import {
  cancelWaiting,
  listUndelivered,
  queueMails,
  readMailing,
  requireMail,
  saveSetting,
} from './mailing';
import { invitationWords } from './mails';
import {
  inviteListedToChallenge,
  inviteListedToGame,
  listSent,
  mayInviteByName,
  searchListed,
  withdrawInvite,
} from './play-invites';
import { mailTestInvitation } from './sending';

const route = forMember.invitations;

const tests = defineThrottle('test invitations of', { tries: 20, per: HOUR });

export const invitationsRoutes = {
  options: route.options.handler(async ({ context: { scope } }) => {
    const { hasPublicUrl, publicUrl } = scope.services.settings;
    const progress = await readProgress(scope);
    return {
      byName: await mayInviteByName(scope),
      link: hasPublicUrl ? `${publicUrl}/register` : null,
      nearlyEmptyWith: isNearlyEmpty(progress) ? progress.registered : null,
    };
  }),
  search: route.search.handler(({ context, input }) => searchListed(context.scope, input.name)),
  toGame: route.toGame.handler(async ({ context: { scope }, input }) => {
    if (!(await isRepeat(scope, input.id, input))) await inviteListedToGame(scope, input);
  }),
  toChallenge: route.toChallenge.handler(async ({ context: { scope }, input }) => {
    if (!(await isRepeat(scope, input.id, input))) await inviteListedToChallenge(scope, input);
  }),
  sent: route.sent.handler(async ({ context }) => ({ items: await listSent(context.scope) })),
  withdraw: route.withdraw.handler(({ context, input }) => withdrawInvite(context.scope, input.id)),

  clubOfGame: forAnyone.invitations.clubOfGame.handler(({ context, input }) =>
    inSystem(context.services, ({ db }) =>
      db
        .selectFrom('club')
        .select('name as clubName')
        .where('affiliated', '=', true)
        .where((eb) =>
          eb.exists(
            eb
              .selectFrom('game')
              .select('game.id')
              .whereRef('game.clubId', '=', 'club.id')
              .where('game.id', '=', input.id),
          ),
        )
        .executeTakeFirstOrThrow(notFound),
    ),
  ),

  mailing: route.mailing.handler(({ context }) => readMailing(context.scope)),
  undelivered: route.undelivered.handler(({ context, input }) =>
    listUndelivered(context.scope, input.cursor),
  ),
  preview: route.preview.handler(async ({ context, input }) => {
    const { clubName } = await readSetting(context.scope);
    const { subject, text, join, reason, neverAgain } = invitationWords[input.language];
    const footer = `${reason(clubName)} ${neverAgain}.`;
    return { subject: subject(clubName), text: text(clubName), button: join, footer };
  }),
  sendTest: forSlowWork.invitations.sendTest.handler(async ({ context, input }) => {
    const { clubId, memberId } = context.caller;
    const recipient = await findRecipient(context.services, { clubId, memberId });
    await context.transact('unlocked', async (scope) => {
      requireMail(scope);
      if (!recipient?.address) throw new Refusal('own_address_unproved');
      await tests.count(scope, memberId);
      mailTestInvitation.enqueue(scope, { clubId, memberId, ...input });
    });
  }),
  send: route.send.handler(async ({ context: { scope }, input }) => {
    await saveSetting(scope, input);
    await queueMails(scope, 'invitation');
  }),
  remind: route.remind.handler(({ context }) => queueMails(context.scope, 'reminder')),
  cancel: route.cancel.handler(({ context }) => cancelWaiting(context.scope)),
  allowByName: route.allowByName.handler(async ({ context: { scope }, input: { allowed } }) => {
    await saveSetting(scope, { membersMayInvite: allowed });
    await logAdminAction(scope, allowed ? 'inviting_by_name_on' : 'inviting_by_name_off');
  }),
};
