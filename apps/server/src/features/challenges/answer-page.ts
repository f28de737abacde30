import type { Fact } from '../../platform/pages/layout';
import type { AnswerPage, Choice } from '../notifications/mail/answer-page';
import { courtOf, wayOutOf } from '../results/answer-page';

const WORDS = {
  nl: {
    against: 'Tegen',
    note: 'Bericht',
    counts: 'Telt mee',
    forFun: 'Nee, voor de lol',
    theirMoments: 'Voorgestelde momenten',
    ownMoments: 'Jouw voorstel',
    accept: (moment: string) => `Speel op ${moment}`,
    decline: 'Deze keer niet',
    yourTurn: 'Deze uitdaging wacht op jouw antwoord.',
    waiting: 'Je wacht op antwoord.',
    noMoments: 'Geen van de momenten kan nog. In de app kun je andere tijden voorstellen.',
    accepted: 'Jullie spelen.',
    declined: 'Deze uitdaging is afgeslagen.',
    withdrawn: 'Deze uitdaging geldt niet meer.',
    expired: 'Deze uitdaging is verlopen.',
    matchOff: 'De wedstrijd is afgezegd.',
  },
  en: {
    against: 'Against',
    note: 'Note',
    counts: 'Rated',
    forFun: 'No, just for fun',
    theirMoments: 'Suggested moments',
    ownMoments: 'You suggested',
    accept: (moment: string) => `Play on ${moment}`,
    decline: 'Not this time',
    yourTurn: 'This challenge is waiting for your answer.',
    waiting: 'You are waiting for an answer.',
    noMoments: 'None of the moments is still possible. You can suggest other times in the app.',
    accepted: 'Game on.',
    declined: 'This challenge was declined.',
    withdrawn: 'This challenge no longer stands.',
    expired: 'This challenge has expired.',
    matchOff: 'The match was called off.',
  },
};

export const challengePage: AnswerPage = async (reader, id) => {
  const { api, language, say } = reader;
  const words = WORDS[language];
  const challenge = await api.challenges.get({ id });
  const { status, opponents, note, theirMoments, ownMoments, actions, matchId } = challenge;
  const until = Date.parse(challenge.expiresAt);
  const against: Fact = [words.against, say.names(opponents)];
  const about = { title: say.game(challenge), people: opponents, until };
  const closed = { ...about, choices: [], awaitsAnswer: false };

  if (matchId) {
    const match = await api.matches.get({ id: matchId });
    const isOff = match.status === 'cancelled' || match.status === 'not_played';
    const state = isOff ? words.matchOff : words.accepted;
    const facts = [say.when(match), against, ...courtOf(reader, match)];
    return {
      ...closed,
      isOff,
      state,
      facts,
      choices: wayOutOf(reader, match),
      until: Date.parse(match.start),
      matchId,
      path: `/match/${matchId}`,
    };
  }
  if (status !== 'pending')
    return { ...closed, isOff: true, state: words[status], facts: [against] };

  const facts = [against];
  if (theirMoments.length > 0)
    facts.push([words.theirMoments, theirMoments.map(say.span).join('\n')]);
  if (ownMoments.length > 0) facts.push([words.ownMoments, ownMoments.map(say.span).join('\n')]);
  if (!challenge.rated) facts.push([words.counts, words.forFun]);
  if (note) facts.push([words.note, note]);
  const choices = theirMoments.map(({ start }): Choice => ({
    key: `accept ${start}`,
    label: words.accept(say.moment(start)),
    act: () => api.challenges.accept({ id, start }),
  }));
  const awaitsAnswer = choices.length > 0;
  if (actions.includes('decline'))
    choices.push({
      key: 'decline',
      label: words.decline,
      look: 'secondary',
      act: () => api.challenges.decline({ id }),
    });
  return {
    ...about,
    facts,
    choices,
    awaitsAnswer,
    state: awaitsAnswer ? words.yourTurn : ownMoments.length > 0 ? words.waiting : words.noMoments,
  };
};
