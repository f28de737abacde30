import { forMember } from '../../platform/http/implement';
import { pendingChallenges } from '../challenges/own-challenges';
import { pendingInvites } from '../duos/invites';
import { ownEvenings } from '../evenings/viewing';
import { ownGames } from '../games/listing';
import { agendaMatches } from '../matches/own-matches';

export const agendaRoutes = {
  get: forMember.agenda.get.handler(async ({ context: { scope } }) => ({
    challenges: await pendingChallenges(scope),
    ...(await agendaMatches(scope)),
    duoInvites: await pendingInvites(scope),
    games: await ownGames(scope),
    evenings: await ownEvenings(scope),
  })),
};
