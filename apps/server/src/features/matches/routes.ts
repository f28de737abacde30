import { playersIn, teamsOfSides, withTeam } from '@clubmatch/domain/teams';
import { forMember } from '../../platform/http/implement';
import { requireOpen } from '../../platform/may-do';
import { Refusal, notFound } from '../../platform/refusal';
import { recordBookedCourt } from '../courts/holds';
import { matchRefusals } from './actions';
import { setTeams } from './life/lineup';
import { callOffMatch, dropSuggestion, moveMatch, suggestMove } from './life/schedule';
import { requireStarts } from './offers';
import { readMatch, readMatchFor, toReply } from './own-matches';

const route = forMember.matches;

export const matchesRoutes = {
  get: route.get.handler(async ({ context: { scope }, input }) =>
    toReply(scope, await readMatch(scope, input.id)),
  ),

  cancel: route.cancel.handler(async ({ context: { scope }, input: { id } }) => {
    await readMatchFor(scope, id, 'cancel');
    await callOffMatch(scope, id, 'cancelled');
  }),

  /** While there is still time to cancel, that is what it does. */
  callOff: route.callOff.handler(async ({ context: { scope }, input: { id } }) => {
    const refusals = matchRefusals(scope, await readMatch(scope, id));
    if (!refusals.cancel) return callOffMatch(scope, id, 'cancelled');
    requireOpen(refusals, 'callOff');
    await callOffMatch(scope, id, 'not_played');
  }),

  recordCourt: route.recordCourt.handler(async ({ context: { scope }, input: { id, courtId } }) => {
    await readMatchFor(scope, id, 'recordCourt');
    await recordBookedCourt(scope, id, courtId);
  }),

  proposeMove: route.proposeMove.handler(async ({ context: { scope }, input }) => {
    const match = await readMatchFor(scope, input.id, 'proposeMove');
    const start = new Date(input.start);
    requireStarts([+start], scope.now);
    if (+start === Date.parse(match.start)) throw new Refusal('same_time');
    await suggestMove(scope, input.id, start);
  }),

  /** `start` says which suggestion is meant. */
  answerMove: route.answerMove.handler(async ({ context: { scope }, input }) => {
    const { id, agree } = input;
    const [match, start] = [await readMatch(scope, id), new Date(input.start)];
    if (agree && match.status === 'scheduled' && Date.parse(match.start) === +start) return;
    if (match.proposal && Date.parse(match.proposal.start) !== +start)
      throw new Refusal('proposal_gone');
    requireOpen(matchRefusals(scope, match), agree ? 'agreeMove' : 'dropMove');
    await (agree ? moveMatch(scope, id, start) : dropSuggestion(scope, id));
  }),

  choosePartner: route.choosePartner.handler(async ({ context: { scope }, input }) => {
    const { id, partnerId } = input;
    const { sides, mySide } = await readMatchFor(scope, id, 'choosePartner');
    const teams = teamsOfSides(sides);
    if (partnerId === scope.memberId || !playersIn(teams).includes(partnerId)) throw notFound();
    await setTeams(scope, id, withTeam(teams, mySide, [scope.memberId, partnerId]));
  }),
};
