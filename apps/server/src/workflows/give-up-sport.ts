/** Saving a profile without one of its sports ends what the member had planned in that sport. */
import type { Sport } from '@clubmatch/domain/sports';
import type { ActingScope } from '../features/matches/life/events';
import { dropOut } from '../features/matches/life/lineup';
import { agendaMatches } from '../features/matches/own-matches';
import { saveProfile } from '../features/members/profile';
import { closePosts } from '../features/partners/posts';
import type { MemberScope } from '../platform/database/scopes';
import { forMember } from '../platform/http/implement';
import { endImpossiblePlans } from './end-plans';

/** Everybody whose plan ends is told, except whoever acts in `scope`. */
export async function giveUp(member: MemberScope, sports: Sport[], scope: ActingScope = member) {
  const { memberId } = member;
  // The other three of a doubles match get the chance to find a substitute.
  for (const { id, sport, actions } of (await agendaMatches(member)).matches)
    if (sports.includes(sport) && actions.includes('dropOut')) await dropOut(scope, id, memberId);
  await endImpossiblePlans(scope, memberId, sports);
  for (const sport of sports) await closePosts(scope, [memberId], sport);
}

export const giveUpSportRoutes = {
  saveProfile: forMember.members.saveProfile.handler(async ({ context: { scope }, input }) => {
    const unticked = await saveProfile(scope, input);
    if (unticked.length > 0) await giveUp(scope, unticked);
  }),
};
