import { useTranslation } from 'react-i18next';
import { Column } from '@/ui/layout';
import { List } from '@/ui/list';
import { Section } from '@/ui/section';
import { UnknownCourts } from '../courts/court-badge';
import { ComingEvenings } from '../evenings/coming-evenings';
import { OpenGames } from '../games/open-games';
import { OtherLevels } from '../games/other-levels';
import { useGames } from '../games/queries';
import { SeekingGroups } from '../groups/group-card';
import { InviteByNameRow, NearlyEmptyClub } from '../invitations/nearly-empty-club';
import { NobodyFound } from './nobody-found';
import { OpponentCard } from './opponent-card';
import { useSearch } from './queries';
import type { Search } from './search';

/** How many clubmates come before the other ways to a game. The list is too long to put those last. */
const BEST = 3;

export function Singles({ search }: { search: Search }) {
  const { t } = useTranslation();
  const { sport, format, period } = search;
  const query = useSearch(sport, format, period);
  const games = useGames(sport, format).items ?? [];
  const windows = query.items?.flatMap((candidate) => candidate.windows) ?? [];
  const total = query.data?.total ?? 0;
  const otherWays = (
    <>
      <ComingEvenings sport={sport} />
      <SeekingGroups sport={sport} format={format} />
      <OtherLevels sport={sport} format={format} />
      <InviteByNameRow />
    </>
  );

  return (
    <List
      query={query}
      items={query.items}
      keyOf={({ id }) => id}
      header={
        <>
          <UnknownCourts times={[...games, ...windows]} />
          <OpenGames sport={sport} format={format} />
          <NearlyEmptyClub />
          {total > 0 && <Section title={t('find.total', { count: total })} />}
        </>
      }
      renderItem={(candidate, index) => (
        <Column>
          {index === BEST && <Section title={t('find.moreClubmates')} />}
          <OpponentCard search={search} candidate={candidate} />
          {index === Math.min(BEST, query.items?.length ?? 0) - 1 && otherWays}
        </Column>
      )}
      empty={
        <Column>
          <NobodyFound search={search} wanted="opponents" found={query.data} />
          {otherWays}
        </Column>
      }
    />
  );
}
