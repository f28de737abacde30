/** Who hears of each step that a result takes, on their open screens and by push. */
import type { Result } from '@clubmatch/contract/results';
import { scoreLine } from '@clubmatch/domain/scores';
import { type Side, otherSide, sides } from '@clubmatch/domain/sports';
import type { ClubScope, MemberScope } from '../../platform/database/scopes';
import { announce } from '../../platform/live/announce';
import { readAdminIds } from '../clubs/admin-log';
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

const aboutToConfirm = defineNotice<Scored>('result.aboutToConfirm', {
  kind: 'reminders',
  needsAnswer: true,
  nl: ({ when, score }) => [
    'Nog een dag om te reageren',
    `Daarna telt de uitslag van ${when}${inBrackets(score)} vanzelf.`,
  ],
  en: ({ when, score }) => [
    'One day left to answer',
    `After that, the result of ${when}${inBrackets(score)} counts by itself.`,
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

const rulings = {
  upheld: defineNotice<Scored>('result.upheld', {
    kind: 'results',
    nl: ({ when, score }) => [
      'Uitslag toegekend',
      `Een beheerder stelde de uitslag van ${when} vast${inBrackets(score)}.`,
    ],
    en: ({ when, score }) => [
      'Result upheld',
      `An admin settled the result of ${when}${inBrackets(score)}.`,
    ],
  }),
  voided: defineNotice<Scored>('result.voided', {
    kind: 'results',
    nl: ({ when }) => ['Uitslag geschrapt', `De wedstrijd van ${when} telt niet mee.`],
    en: ({ when }) => ['Result voided', `The match of ${when} does not count.`],
  }),
};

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
    values: { score: result.report ? scoreLine(result.report.score, side) : '' },
    ...about(result),
  });
}

/** Answers with the result as it now stands. */
async function refreshScreens(scope: ClubScope, matchId: string): Promise<Result> {
  const result = await readResult(scope, matchId);
  announce(scope, ['matches', 'agenda', 'find'], playerIds(result));
  // A settled result moves the ranking and the feed, which anybody in the club may be looking at.
  const isSettled = result.status === 'confirmed' || result.status === 'void';
  if (isSettled) announce(scope, ['results', 'ratings', 'feed']);
  else announce(scope, ['results'], [...playerIds(result), ...(await readAdminIds(scope))]);
  return result;
}

export const tellOfConfirmation = refreshScreens;

export async function tellOfReport(scope: MemberScope, matchId: string): Promise<Result> {
  const result = await refreshScreens(scope, matchId);
  if (!result.report) return result;
  // A score can be corrected without end, which must be no way to reach somebody past a block.
  const reached = await withinReach(scope, playerIds(result));
  tellSide(scope, reported, result, otherSide(result.report.side), reached);
  return result;
}

export function tellOfDeadline(scope: ClubScope, result: Result): void {
  if (result.report) tellSide(scope, aboutToConfirm, result, otherSide(result.report.side));
}

export async function tellOfDispute(scope: MemberScope, matchId: string): Promise<Result> {
  const result = await refreshScreens(scope, matchId);
  const players = playerIds(result);
  const admins = (await readAdminIds(scope)).filter((id) => !players.includes(id));
  notify(scope, disputed, { to: await withinReach(scope, players), ...about(result) });
  notify(scope, toSettle, { to: admins, ...about(result) });
  return result;
}

export async function tellOfRuling(
  scope: MemberScope,
  matchId: string,
  ruling: keyof typeof rulings,
): Promise<void> {
  const result = await refreshScreens(scope, matchId);
  for (const side of sides) tellSide(scope, rulings[ruling], result, side);
}
