/** Who hears of each step that a result takes, on their open screens and by push. */
import type { Result } from '@clubmatch/contract/results';
import { scoreLine } from '@clubmatch/domain/scores';
import { type Side, otherSide, sides } from '@clubmatch/domain/sports';
import type { ClubScope, MemberScope } from '../../platform/database/scopes';
import { announce } from '../../platform/live/announce';
import { sayMoment } from '../notifications/moment-words';
import { type Notice, defineNotice, notify } from '../notifications/notices';
import { readResult } from './read';

interface About {
  start: Date;
  zone: string;
  /** With the reader's counts first, and empty for a walkover. */
  score: string;
}

const inBrackets = (score: string) => score && ` (${score})`;

const reported = defineNotice<About>({
  kind: 'results',
  nl: (about) => ({
    title: 'Klopt deze uitslag?',
    body: `Bevestig de uitslag van ${sayMoment('nl', about)}${inBrackets(about.score)}.`,
  }),
  en: (about) => ({
    title: 'Is this result right?',
    body: `Confirm the result of ${sayMoment('en', about)}${inBrackets(about.score)}.`,
  }),
});

const aboutToConfirm = defineNotice<About>({
  kind: 'reminders',
  nl: (about) => ({
    title: 'Nog een dag om te reageren',
    body: `Daarna telt de uitslag van ${sayMoment('nl', about)}${inBrackets(about.score)} vanzelf.`,
  }),
  en: (about) => ({
    title: 'One day left to answer',
    body: `After that, the result of ${sayMoment('en', about)}${inBrackets(about.score)} counts by itself.`,
  }),
});

const disputed = defineNotice<About>({
  kind: 'results',
  nl: (about) => ({
    title: 'Uitslag betwist',
    body: `Er is geen overeenstemming over de wedstrijd van ${sayMoment('nl', about)}.`,
  }),
  en: (about) => ({
    title: 'Result disputed',
    body: `The two sides disagree about the match of ${sayMoment('en', about)}.`,
  }),
});

const rulings = {
  upheld: defineNotice<About>({
    kind: 'results',
    nl: (about) => ({
      title: 'Uitslag vastgesteld',
      body: `De beheerder heeft de uitslag van ${sayMoment('nl', about)} vastgesteld${inBrackets(about.score)}.`,
    }),
    en: (about) => ({
      title: 'Result upheld',
      body: `An admin settled the result of ${sayMoment('en', about)}${inBrackets(about.score)}.`,
    }),
  }),
  voided: defineNotice<About>({
    kind: 'results',
    nl: (about) => ({
      title: 'Uitslag geschrapt',
      body: `De wedstrijd van ${sayMoment('nl', about)} telt niet mee.`,
    }),
    en: (about) => ({
      title: 'Result voided',
      body: `The match of ${sayMoment('en', about)} does not count.`,
    }),
  }),
};

const playerIds = ({ match }: Result) => match.players.map(({ id }) => id);

const aboutFor = ({ zone }: ClubScope, { match, report }: Result, side: Side): About => ({
  start: new Date(match.start),
  zone,
  score: report ? scoreLine(report.score, side) : '',
});

function pushToSide(scope: ClubScope, notice: Notice<About>, result: Result, side: Side) {
  const { id, players } = result.match;
  return notify(scope, notice, {
    to: players.filter((player) => player.side === side).map((player) => player.id),
    values: aboutFor(scope, result, side),
    path: `/match/${id}`,
  });
}

export async function readAdminIds({ db }: ClubScope): Promise<string[]> {
  const admins = await db
    .selectFrom('activeMember')
    .select('id')
    .where('isAdmin', '=', true)
    .$narrowType<{ id: string }>()
    .execute();
  return admins.map(({ id }) => id);
}

/** Answers with the result as it now stands. */
async function refreshScreens(scope: ClubScope, matchId: string): Promise<Result> {
  const result = await readResult(scope, matchId);
  await announce(scope, ['matches', 'agenda', 'find'], playerIds(result));
  // A settled result moves the ranking and the feed, which anybody in the club may be looking at.
  const isSettled = result.status === 'confirmed' || result.status === 'void';
  await (isSettled
    ? announce(scope, ['results', 'ratings', 'feed'])
    : announce(scope, ['results'], [...playerIds(result), ...(await readAdminIds(scope))]));
  return result;
}

export const tellOfConfirmation = refreshScreens;

export async function tellOfReport(scope: MemberScope, matchId: string): Promise<Result> {
  const result = await refreshScreens(scope, matchId);
  if (result.report) await pushToSide(scope, reported, result, otherSide(result.report.side));
  return result;
}

export async function tellOfDeadline(scope: ClubScope, result: Result): Promise<void> {
  if (result.report) await pushToSide(scope, aboutToConfirm, result, otherSide(result.report.side));
}

export async function tellOfDispute(scope: MemberScope, matchId: string): Promise<Result> {
  const result = await refreshScreens(scope, matchId);
  const players = playerIds(result);
  const admins = (await readAdminIds(scope)).filter((id) => !players.includes(id));
  const values = aboutFor(scope, result, 'a');
  await notify(scope, disputed, { to: players, values, path: `/match/${matchId}` });
  await notify(scope, disputed, { to: admins, values, path: '/admin/disputes' });
  return result;
}

export async function tellOfRuling(
  scope: MemberScope,
  matchId: string,
  ruling: keyof typeof rulings,
): Promise<void> {
  const result = await refreshScreens(scope, matchId);
  for (const side of sides) await pushToSide(scope, rulings[ruling], result, side);
}
