import { sql } from 'kysely';
import { forMember } from '../../platform/http/implement';
import { readFeed } from './entries';
import { setKudos } from './kudos';

const route = forMember.feed;

export const feedRoutes = {
  list: route.list.handler(({ context, input }) => readFeed(context.scope, input)),
  setKudos: route.setKudos.handler(({ context, input }) => setKudos(context.scope, input)),
  headToHead: route.headToHead.handler(async ({ context: { scope }, input }) => ({
    items: await scope.db
      .selectFrom('headToHead')
      .select(['sport', 'won', 'lost', 'drawn'])
      .where('memberId', '=', scope.memberId)
      .where('opponentId', '=', input.id)
      .where(sql<boolean>`won + lost + drawn > 0`)
      .execute(),
  })),
};
