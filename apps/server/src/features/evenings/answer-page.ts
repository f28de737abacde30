import { spanOf } from '@clubmatch/domain/moments';
import { sportName } from '@clubmatch/domain/sports';
import type { AnswerPage, Choice } from '../notifications/mail/answer-page';
import { isThere } from './night';

const WORDS = {
  nl: {
    turnout: 'Spelers',
    of: 'van',
    checkIn: 'Ik ben er',
    join: 'Ik doe mee',
    wait: 'Zet me op de wachtlijst',
    leave: 'Ik kan toch niet',
    askLeave: 'Je plek afstaan? Die gaat dan naar iemand anders.',
    in: 'Je doet mee.',
    there: 'Je bent ingecheckt.',
    waiting: 'Je staat op de wachtlijst.',
    room: 'Er is nog plek.',
    full: 'Het is vol.',
    barred: 'Je kunt je hier niet voor opgeven.',
    cancelled: 'Dit gaat niet door.',
    closed: 'Dit is afgelopen.',
  },
  en: {
    turnout: 'Players',
    of: 'of',
    checkIn: "I'm here",
    join: "I'm in",
    wait: 'Put me on the waiting list',
    leave: "I can't make it after all",
    askLeave: 'Give up your place? It then goes to somebody else.',
    in: 'You are in.',
    there: 'You are checked in.',
    waiting: 'You are on the waiting list.',
    room: 'There is room.',
    full: 'It is full.',
    barred: 'You cannot sign up for this.',
    cancelled: 'This is off.',
    closed: 'This is over.',
  },
};

export const eveningPage: AnswerPage = async ({ api, memberId, language, say }, subjectId) => {
  const words = WORDS[language];
  const evening = await api.evenings.get({ id: subjectId });
  const { id, status, mine, barred, signedUp, places, actions } = evening;
  const isOff = status === 'cancelled' || status === 'closed';
  const own = mine === 'waiting' ? mine : isThere(mine) ? 'there' : mine === 'signedUp' && 'in';
  const outlook = barred ? 'barred' : actions.includes('join') ? 'room' : 'full';

  const join = () => api.evenings.join({ id });
  const offered: Choice[] = [
    { key: 'join', label: words.join, act: join },
    { key: 'wait', label: words.wait, act: join },
    {
      key: 'leave',
      label: words.leave,
      look: 'secondary',
      ask: words.askLeave,
      act: () => api.evenings.leave({ id }),
    },
  ];
  if (mine === 'signedUp')
    offered.unshift({
      key: 'checkIn',
      label: words.checkIn,
      act: () => api.rounds.attend({ id, memberId, attendance: 'present' }),
    });
  return {
    title: `${evening.name} · ${sportName(evening.sport)}`,
    state: words[isOff ? status : own || outlook],
    isOff,
    facts: [
      say.when(evening),
      [words.turnout, `${signedUp} ${words.of} ${Math.max(places, signedUp)}`],
    ],
    choices: offered.filter(({ key }) => actions.some((action) => action === key)),
    awaitsAnswer: actions.includes('join'),
    people: [],
    until: spanOf(evening).end,
  };
};
