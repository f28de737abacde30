/** The page behind "Never invite me again". It holds for the address, so for all who share it. */
import type { FastifyInstance } from 'fastify';
import { inClub, inSystem } from '../../platform/database/scopes';
import { html } from '../../platform/pages/html';
import { type Page, choiceButtons } from '../../platform/pages/layout';
import { mountPage } from '../../platform/pages/mount';
import type { Services } from '../../platform/services';
import { type PersonalLink, openPersonalLink } from '../accounts/personal-links';
import { readSetting } from './listed';
import { invitationWords } from './mails';

const WORDS = {
  nl: {
    title: 'Geen uitnodigingen meer?',
    text: 'Clubmatch mailt dit adres dan geen uitnodigingen meer, niet van de club en niet van clubgenoten.',
    doneTitle: 'Je krijgt geen uitnodigingen meer',
    doneText: 'Je kunt je nog altijd zelf aanmelden.',
    undo: 'Nodig me toch weer uit',
  },
  en: {
    title: 'No more invitations?',
    text: 'Clubmatch will then send no more invitations to this address, from the club or from clubmates.',
    doneTitle: 'You get no more invitations',
    doneText: 'You can still register by yourself.',
    undo: 'Invite me again after all',
  },
};

const pageOf = (services: Services, { clubId, address, language }: PersonalLink) =>
  inClub(services, clubId, 'read', async (scope): Promise<Page> => {
    const words = WORDS[language];
    const isDone = await scope.db
      .selectFrom('invitationStop')
      .select('address')
      .where('address', '=', address)
      .executeTakeFirst();
    const button = isDone
      ? ({ key: 'resume', label: words.undo, look: 'secondary' } as const)
      : { key: 'stop', label: invitationWords[language].neverAgain };
    return {
      language,
      overline: (await readSetting(scope)).clubName,
      title: isDone ? words.doneTitle : words.title,
      body: html`<p>${isDone ? words.doneText : words.text}</p>
        ${choiceButtons([button])}`,
    };
  });

/** Any POST but the page's own undo stops them, so a mail reader's one click does too. */
export function mountNeverAgain(app: FastifyInstance, services: Services): void {
  const open = (token: string) =>
    inSystem(services, (scope) => openPersonalLink(scope, 'stop-invitations', token));
  mountPage(app, 'stop-invitations', {
    show: async (token) => pageOf(services, await open(token)),
    async submit(token, form) {
      const link = await open(token);
      const { address } = link;
      await inClub(services, link.clubId, 'unlocked', async ({ db }) => {
        const change =
          form.get('choice') === 'resume'
            ? db.deleteFrom('invitationStop').where('address', '=', address)
            : db
                .insertInto('invitationStop')
                .values({ address })
                .onConflict((conflict) => conflict.doNothing());
        await change.execute();
      });
      return pageOf(services, link);
    },
  });
}
