/** Who hears of each step that a result takes, on their open screens and by push. */
import type { Result } from '@clubmatch/contract/results';
import type { Language } from '@clubmatch/domain/languages';
import type { NoticeKind } from '@clubmatch/domain/notices';
import { scoreLine } from '@clubmatch/domain/scores';
import { type Side, otherSide, sides } from '@clubmatch/domain/sports';
import type { ClubScope, MemberScope } from '../../platform/database/scopes';
import { announce } from '../../platform/live/announce';
import { readAdminIds } from '../clubs/admin-log';
import { withinReach } from '../members/reach';
import { momentNotice } from '../notifications/deeds';
import { type Notice, notify } from '../notifications/notices';
import { readResult } from './read';

interface About {
  start: Date;
  zone: string;
  /** With the reader's counts first, and empty for a walkover. */
  score: string;
}

type Wording = Parameters<typeof momentNotice>[1];

/** The body has `{when}` for the match's start, and may have `{score}`. */
function resultNotice(kind: NoticeKind, nl: Wording, en: Wording): Notice<About> {
  const notice = momentNotice(kind, nl, en);
  const wordIn = (language: Language) => (about: About) => {
    const { title, body } = notice[language](about);
    return { title, body: body.replace(' {score}', about.score && ` (${about.score})`) };
  };
  return { kind, nl: wordIn('nl'), en: wordIn('en') };
}

const reported = resultNotice(
  'results',
  ['Klopt deze uitslag?', 'Bevestig de uitslag van {when} {score}.'],
  ['Is this result right?', 'Confirm the result of {when} {score}.'],
);

const aboutToConfirm = resultNotice(
  'reminders',
  ['Nog een dag om te reageren', 'Daarna telt de uitslag van {when} {score} vanzelf.'],
  ['One day left to answer', 'After that, the result of {when} {score} counts by itself.'],
);

const disputed = resultNotice(
  'results',
  ['Uitslag betwist', 'De spelers zijn het oneens over de wedstrijd van {when}.'],
  ['Result disputed', 'The two sides disagree about the match of {when}.'],
);

const rulings = {
  upheld: resultNotice(
    'results',
    ['Uitslag toegekend', 'Een beheerder stelde de uitslag van {when} vast {score}.'],
    ['Result upheld', 'An admin settled the result of {when} {score}.'],
  ),
  voided: resultNotice(
    'results',
    ['Uitslag geschrapt', 'De wedstrijd van {when} telt niet mee.'],
    ['Result voided', 'The match of {when} does not count.'],
  ),
};

const playerIds = ({ match }: Result) => match.players.map(({ id }) => id);

const aboutFor = ({ zone }: ClubScope, { match, report }: Result, side: Side): About => ({
  start: new Date(match.start),
  zone,
  score: report ? scoreLine(report.score, side) : '',
});

function pushToSide(
  scope: ClubScope,
  notice: Notice<About>,
  result: Result,
  side: Side,
  among = playerIds(result),
) {
  const { id, players } = result.match;
  return notify(scope, notice, {
    to: among.filter((memberId) => players.some((one) => one.id === memberId && one.side === side)),
    values: aboutFor(scope, result, side),
    path: `/match/${id}`,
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
  pushToSide(scope, reported, result, otherSide(result.report.side), reached);
  return result;
}

export function tellOfDeadline(scope: ClubScope, result: Result): void {
  if (result.report) pushToSide(scope, aboutToConfirm, result, otherSide(result.report.side));
}

export async function tellOfDispute(scope: MemberScope, matchId: string): Promise<Result> {
  const result = await refreshScreens(scope, matchId);
  const players = playerIds(result);
  const admins = (await readAdminIds(scope)).filter((id) => !players.includes(id));
  const values = aboutFor(scope, result, 'a');
  notify(scope, disputed, {
    to: await withinReach(scope, players),
    values,
    path: `/match/${matchId}`,
  });
  notify(scope, disputed, { to: admins, values, path: '/admin/disputes' });
  return result;
}

export async function tellOfRuling(
  scope: MemberScope,
  matchId: string,
  ruling: keyof typeof rulings,
): Promise<void> {
  const result = await refreshScreens(scope, matchId);
  for (const side of sides) pushToSide(scope, rulings[ruling], result, side);
}
