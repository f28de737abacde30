/** A match's page is here, after matches in the order of features, since it shows the result too. */
import type { Match } from '@clubmatch/contract/matches';
import type { Report } from '@clubmatch/contract/results';
import { DAY } from '@clubmatch/domain/dates';
import { spanOf } from '@clubmatch/domain/moments';
import { ADDED_LAPSES_AFTER } from '@clubmatch/domain/results';
import { isDraw, scoreLine, winnerOf } from '@clubmatch/domain/scores';
import { otherSide } from '@clubmatch/domain/sports';
import type { Fact } from '../../platform/pages/layout';
import type { AnswerPage, Choice, Reader } from '../notifications/mail/answer-page';
import { pageWords } from './page-words';

/** How long after a match its link works, unless a score waits for an answer for longer. */
const AFTERWARDS = 14 * DAY;

function moveChoices({ api, language, say }: Reader, { id, actions, proposal }: Match): Choice[] {
  const words = pageWords[language];
  const choices: Choice[] = [];
  if (proposal && !proposal.ours) {
    const { start } = proposal;
    const answer = (agree: boolean) => () => api.matches.answerMove({ id, start, agree });
    if (actions.includes('agreeMove'))
      choices.push({
        key: `move ${start}`,
        label: words.move(say.moment(start)),
        act: answer(true),
      });
    if (actions.includes('dropMove'))
      choices.push({
        key: `stay ${start}`,
        label: words.stay,
        look: 'secondary',
        act: answer(false),
      });
  }
  return choices;
}

/** "I can't make it", for any page that shows a match: its own, and that of its game or challenge. */
export function wayOutOf({ api, language }: Reader, { id, actions }: Match): Choice[] {
  const words = pageWords[language];
  const leaving = { label: words.cannotPlay, look: 'secondary', ask: words.askCancel } as const;
  if (actions.includes('dropOut'))
    return [
      { key: 'drop out', ...leaving, ask: words.askDropOut, act: () => api.games.dropOut({ id }) },
    ];
  if (actions.includes('cancel'))
    return [{ key: 'cancel', ...leaving, act: () => api.matches.cancel({ id }) }];
  if (actions.includes('callOff') && !actions.includes('report'))
    return [{ key: 'call off', ...leaving, act: () => api.matches.callOff({ id }) }];
  return [];
}

/** For any page that shows a match. Its reader may never open the app, and Clubmatch books no court. */
export function courtOf({ language }: Reader, { status, court, actions }: Match): Fact[] {
  const words = pageWords[language];
  const hasBegun = actions.includes('report');
  if (status !== 'scheduled' || hasBegun) return [];
  if (court.state === 'booked') return [[words.court, court.name ?? '']];
  return [[words.court, court.state === 'none' ? words.noneFree : words.notBooked]];
}

/** With the reader's own counts first, by the teams that the report names. */
function sayScore({ language, memberId }: Reader, { score, teams }: Report) {
  const { endings, won, lost, draw } = pageWords[language];
  const side = teams.a.includes(memberId) ? 'a' : 'b';
  const winner = score.ending === 'finished' ? null : winnerOf(score);
  const outcome = isDraw(score) ? draw : winner && (winner === side ? won : lost);
  return [scoreLine(score, side), endings[score.ending], outcome].filter(Boolean).join(', ');
}

/** Once the result is disputed, all that is left to choose is to give in. */
function scoreChoices(reader: Reader, { id, status }: Match, report: Report): Choice[] {
  const { api, language } = reader;
  const words = pageWords[language];
  const reportId = report.id;
  const choices: Choice[] = [];
  if (report.actions.includes('confirm'))
    choices.push({
      key: `confirm ${reportId}`,
      label: words.confirm(sayScore(reader, report)),
      look: status === 'disputed' ? 'secondary' : undefined,
      act: () => api.results.confirm({ id, reportId }),
    });
  if (report.actions.includes('dispute') && status !== 'disputed')
    choices.push({
      key: `dispute ${reportId}`,
      label: words.dispute,
      look: 'secondary',
      ask: words.askDispute,
      act: () => api.results.dispute({ id, reportId, reason: words.disputeReason }),
    });
  return choices;
}

export const matchPage: AnswerPage = async (reader, id) => {
  const { api, language, say, memberId } = reader;
  const words = pageWords[language];
  const match = await api.matches.get({ id });
  const { status, sides, mySide, proposal } = match;
  const { report, counterReport, confirmsAt, added } = await api.results.get({ id });
  const droppedOut = match.droppedOut.includes(memberId);

  const partners = sides[mySide].filter((player) => player.id !== memberId);
  const facts: Fact[] = [say.when(match)];
  if (proposal) facts.push([words.suggested, say.moment(proposal.start)]);
  if (partners.length > 0) facts.push([words.partner, say.names(partners)]);
  facts.push([words.against, say.names(sides[otherSide(mySide)])]);
  facts.push(...courtOf(reader, match));
  if (report) facts.push([words.score, sayScore(reader, report)]);
  if (counterReport) facts.push([words.otherScore, sayScore(reader, counterReport)]);

  const reports = [report, counterReport].filter((one) => one !== null);
  const toConfirm = reports.flatMap((one) => scoreChoices(reader, match, one));
  const lastDay = spanOf(match).end + AFTERWARDS + (added ? ADDED_LAPSES_AFTER + DAY : 0);
  const askedToMove = proposal?.ours === false;
  const state = askedToMove ? words.askedToMove : words.states[status];
  return {
    title: say.game(match),
    state: droppedOut && status === 'scheduled' ? words.droppedOut : state,
    isOff: droppedOut || ['cancelled', 'not_played', 'void'].includes(status),
    facts,
    choices: [...toConfirm, ...moveChoices(reader, match), ...wayOutOf(reader, match)],
    awaitsAnswer: askedToMove || (status === 'awaiting_confirmation' && toConfirm.length > 0),
    people: [...sides.a, ...sides.b],
    until: Math.max(lastDay, confirmsAt ? Date.parse(confirmsAt) + DAY : 0),
    matchId: !added && (status === 'scheduled' || status === 'cancelled') ? id : null,
  };
};
