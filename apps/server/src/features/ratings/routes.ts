import { forMember } from '../../platform/http/implement';
import { readPlace, readRanking } from './ranking';
import { readStakes } from './stakes';
import { readStandings } from './standings';

const { ranking, place, standings, stakes } = forMember.ratings;

export const ratingsRoutes = {
  ranking: ranking.handler(({ context, input }) => readRanking(context.scope, input)),
  place: place.handler(async ({ context, input }) => ({
    place: await readPlace(context.scope, input),
  })),
  standings: standings.handler(({ context, input }) => readStandings(context.scope, input.id)),
  stakes: stakes.handler(({ context, input }) => readStakes(context.scope, input)),
};
