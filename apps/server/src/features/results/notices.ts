/** Who hears of each step that a result takes. */
import type { Result } from '@clubmatch/contract/results';
import { scoreLine } from '@clubmatch/domain/scores';
import { type Side, otherSide } from '@clubmatch/domain/sports';
import type { ClubScope } from '../../platform/database/scopes';
import { readAdminIds } from '../clubs/admin-log';
import type { ActingScope, MatchSubscriber } from '../matches/life/events';
import { withinReach } from '../members/reach';
import type { NoticeType } from '../notifications/notice-types';
import { defineNotice, notify } from '../notifications/notices';
import { readResult } from './read';

interface Scored {
  /** With the reader's counts first, and empty for a walkover. */
  score: string;
}

const inBrackets = (score: string) => score && ` (${score})`;

const reported = defineNotice<Scored>('result.reported', {
  kind: 'results',
  needsAnswer: true,
  nl: ({ when, score }) => [
    'Klopt deze uitslag?',
    `Bevestig de uitslag van ${when}${inBrackets(score)}.`,
  ],
  en: ({ when, score }) => [
    'Is this result right?',
    `Confirm the result of ${when}${inBrackets(score)}.`,
  ],
});

const added = defineNotice<Scored>('result.added', {
  ...reported,
  nl: ({ actor, when, score }) => [
    'Klopt deze uitslag?',
    `${actor} voegde jullie wedstrijd van ${when} toe${inBrackets(score)}. Hij telt pas als je hem bevestigt.`,
  ],
  en: ({ actor, when, score }) => [
    'Is this result right?',
    `${actor} added your match of ${when}${inBrackets(score)}. It counts only if you confirm it.`,
  ],
});

const aboutToConfirm = defineNotice<Scored>('result.aboutToConfirm', {
  kind: 'reminders',
  needsAnswer: true,
  nl: ({ when, score }) => [
    'Nog een dag om te reageren',
    `Daarna telt de uitslag van ${when}${inBrackets(score)} vanzelf.`,
  ],
  en: ({ when, score }) => [
    'One day left to answer',
    `After that, the result of ${when}${inBrackets(score)} counts automatically.`,
  ],
});

const disputed = defineNotice('result.disputed', {
  kind: 'results',
  nl: ({ when }) => [
    'Uitslag betwist',
    `De spelers zijn het oneens over de wedstrijd van ${when}.`,
  ],
  en: ({ when }) => ['Result disputed', `The two sides disagree about the match of ${when}.`],
});

const toSettle = defineNotice('result.toSettle', { ...disputed, opens: () => '/admin/disputes' });

interface Settled extends Scored {
  /** Of the reader's rating. Null when the match is not rated. */
  change: number | null;
}

const ratingLine = (label: string, change: number | null) =>
  !change ? '' : ` ${label}: ${change < 0 ? '−' : '+'}${Math.abs(change)}.`;

const confirmed = defineNotice<Settled>('result.confirmed', {
  kind: 'results',
  nl: ({ when, score, change }) => [
    'Uitslag bevestigd',
    `De uitslag van ${when}${inBrackets(score)} staat vast.${ratingLine('Je rating', change)}`,
  ],
  en: ({ when, score, change }) => [
    'Result confirmed',
    `The result of ${when}${inBrackets(score)} stands.${ratingLine('Your rating', change)}`,
  ],
});

const upheld = defineNotice<Settled>('result.upheld', {
  kind: 'results',
  nl: ({ when, score, change }) => [
    'Uitslag toegekend',
    `Een beheerder stelde de uitslag van ${when} vast${inBrackets(score)}.${ratingLine('Je rating', change)}`,
  ],
  en: ({ when, score, change }) => [
    'Result upheld',
    `An admin settled the result of ${when}${inBrackets(score)}.${ratingLine('Your rating', change)}`,
  ],
});

const voided = defineNotice('result.voided', {
  kind: 'results',
  nl: ({ when }) => ['Uitslag geschrapt', `De wedstrijd van ${when} telt niet mee.`],
  en: ({ when }) => ['Result voided', `The match of ${when} does not count.`],
});

const withdrawn = defineNotice('result.withdrawn', {
  kind: 'results',
  nl: ({ actor, when }) => [
    'Uitslag ingetrokken',
    `${actor} heeft de uitslag van ${when} ingetrokken.`,
  ],
  en: ({ actor, when }) => ['Result withdrawn', `${actor} withdrew the result of ${when}.`],
});

const lapsed = defineNotice('result.lapsed', {
  kind: 'results',
  nl: ({ when }) => [
    'Uitslag vervallen',
    `De uitslag van ${when} is niet bevestigd en telt niet mee.`,
  ],
  en: ({ when }) => [
    'Result lapsed',
    `The result of ${when} was not confirmed, and does not count.`,
  ],
});

const scoreFor = ({ report }: Result, side: Side) => (report ? scoreLine(report.score, side) : '');

const playerIds = ({ match }: Result) => match.players.map(({ id }) => id);

const about = ({ match }: Result) => ({
  subject: { kind: 'match', id: match.id },
  start: new Date(match.start),
});

function tellSide(
  scope: ClubScope,
  notice: NoticeType<Scored>,
  result: Result,
  side: Side,
  among = playerIds(result),
) {
  const { players } = result.match;
  return notify(scope, notice, {
    to: among.filter((memberId) => players.some((one) => one.id === memberId && one.side === side)),
    values: { score: scoreFor(result, side) },
    ...about(result),
  });
}

export function tellOfDeadline(scope: ClubScope, result: Result): void {
  if (result.report) tellSide(scope, aboutToConfirm, result, otherSide(result.report.side));
}

/** A score can be corrected without end, which must be no way to reach somebody past a block. */
const reachedPlayers = ({ memberId, ...scope }: ActingScope, result: Result) =>
  memberId ? withinReach({ ...scope, memberId }, playerIds(result)) : playerIds(result);

export const resultNotices: MatchSubscriber = {
  async reported(scope, { match }) {
    const result = await readResult(scope, match.id);
    if (!result.report) return;
    const reached = await reachedPlayers(scope, result);
    const isNew = result.added && result.report.by.id === scope.memberId;
    tellSide(scope, isNew ? added : reported, result, otherSide(result.report.side), reached);
  },

  async disputed(scope, { match }) {
    const result = await readResult(scope, match.id);
    const admins = (await readAdminIds(scope)).filter((id) => !playerIds(result).includes(id));
    notify(scope, disputed, { to: await reachedPlayers(scope, result), ...about(result) });
    if (!result.added) notify(scope, toSettle, { to: admins, ...about(result) });
  },

  async withdrawn(scope, { match }) {
    const result = await readResult(scope, match.id);
    const to = await reachedPlayers(scope, result);
    notify(scope, scope.memberId ? withdrawn : lapsed, { to, ...about(result) });
  },

  async confirmed(scope, { match, by }) {
    const result = await readResult(scope, match.id);
    const changes = await scope.db
      .selectFrom('ratingChange')
      .select(['holderId', 'change'])
      .where('matchId', '=', match.id)
      .execute();
    for (const { id, side } of match.players) {
      const change = changes.find(({ holderId }) => holderId === id)?.change ?? null;
      notify(scope, by === 'admin' ? upheld : confirmed, {
        to: [id],
        values: { score: scoreFor(result, side), change },
        ...about(result),
      });
    }
  },

  async voided(scope, { match }) {
    const result = await readResult(scope, match.id);
    notify(scope, voided, { to: playerIds(result), ...about(result) });
  },
};
