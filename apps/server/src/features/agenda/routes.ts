import { forMember } from '../../platform/http/implement';
import { pendingChallenges } from '../challenges/own-challenges';
import { scheduledMatches } from '../matches/own-matches';

export const agendaRoutes = {
  get: forMember.agenda.get.handler(async ({ context: { scope } }) => ({
    challenges: await pendingChallenges(scope),
    matches: await scheduledMatches(scope),
  })),
};
