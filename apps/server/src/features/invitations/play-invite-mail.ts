import { inClub } from '../../platform/database/scopes';
import { defineJob } from '../../platform/jobs/job';
import { sendMail } from '../../platform/mail/mailer';
import { nothingIfRefused } from '../../platform/refusal';
import { issuePersonalLink } from '../accounts/personal-links';
import { mailWords } from '../notifications/mail/words';
import { readSetting, selectInvitable } from './listed';
import { invitationWords, mailToListed } from './mails';
import { canBeAccepted, describeInvite, readPlayInvite } from './play-invite-view';

/** It is in the sender's language, since the list has none. The page offers the other. */
export const mailPlayInvite = defineJob<{ clubId: string; id: string }>(
  'mail play invite',
  async (services, { clubId, id }) => {
    const letter = await inClub(services, clubId, 'unlocked', async (scope) => {
      const invite = await readPlayInvite(scope, id);
      const { language, federationNo } = invite;
      const { clubName, membersMayInvite } = await readSetting(scope);
      const listed = await selectInvitable(scope)
        .where('entry.federationNo', '=', federationNo)
        .executeTakeFirst();
      if (!listed || !membersMayInvite || !canBeAccepted(invite)) return undefined;

      const words = invitationWords[language];
      const { title, facts } = describeInvite(invite, language, scope.zone);
      const link = { purpose: 'join', language, playInviteId: id } as const;
      const button = { label: words.answer, url: await issuePersonalLink(scope, listed, link) };
      const stopUrl = await issuePersonalLink(scope, listed, {
        purpose: 'stop-invitations',
        language,
      });
      const paragraphs = [
        mailWords[language].greeting(listed.fullName),
        words.explanation(clubName),
      ];
      const card = { title, paragraphs, facts, button, note: words.yoursAlone };
      return {
        to: listed.email,
        mail: mailToListed({ language, clubName, stopUrl }, title, [card]),
      };
    }).catch(nothingIfRefused);
    if (letter) await sendMail(services, letter.to, letter.mail);
  },
);
