import { notFound } from '../../platform/refusal';
import type { AnswerPage } from '../notifications/mail/answer-page';

const WORDS = {
  nl: {
    title: (sport: string) => `Een duo voor ${sport}`,
    partner: 'Met',
    accept: 'Vorm het duo',
    accepted: 'Jullie zijn een duo.',
    decline: 'Nee, bedankt',
    declined: 'Je hebt de uitnodiging afgeslagen.',
  },
  en: {
    title: (sport: string) => `A duo for ${sport}`,
    partner: 'With',
    accept: 'Form the duo',
    accepted: 'You are a duo.',
    decline: 'No, thanks',
    declined: 'You declined the invite.',
  },
};

export const duoInvitePage: AnswerPage = async ({ api, language, say }, id) => {
  const words = WORDS[language];
  const invite = (await api.duos.mine()).invites.find((one) => one.id === id && one.incoming);
  if (!invite) throw notFound();
  return {
    title: words.title(invite.sport),
    facts: [[words.partner, say.names([invite.other])]],
    choices: [
      {
        key: 'accept',
        label: words.accept,
        done: words.accepted,
        act: () => api.duos.accept({ id }),
      },
      {
        key: 'decline',
        label: words.decline,
        done: words.declined,
        look: 'secondary',
        act: () => api.duos.decline({ id }),
      },
    ],
    awaitsAnswer: true,
    people: [invite.other],
    until: Date.parse(invite.expiresAt),
    path: '/agenda',
  };
};
