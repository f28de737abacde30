import { useTranslation } from 'react-i18next';
import { Row } from '@/ui/layout';
import { List } from '@/ui/list';
import { Section } from '@/ui/section';
import { UnknownCourts } from '../courts/court-badge';
import { useGames } from '../games/queries';
import { InviteByNameChip, NearlyEmptyClub } from '../invitations/nearly-empty-club';
import { NobodyFound } from './nobody-found';
import { OpponentCard } from './opponent-card';
import { useSearch } from './queries';
import type { Search } from './search';
import { ToJoin } from './to-join';

export function Singles({ search }: { search: Search }) {
  const { t } = useTranslation();
  const { sport, format, period } = search;
  const query = useSearch(sport, format, period);
  const games = useGames(sport, format).items ?? [];
  const windows = query.items?.flatMap((candidate) => candidate.windows) ?? [];
  const total = query.data?.total ?? 0;

  return (
    <List
      query={query}
      items={query.items}
      keyOf={({ id }) => id}
      header={
        <>
          <UnknownCourts times={[...games, ...windows]} />
          <ToJoin sport={sport} format={format} />
          <NearlyEmptyClub />
          {total > 0 ? (
            <Section title={t('find.total', { count: total })} aside={<InviteByNameChip />} />
          ) : (
            <Row>
              <InviteByNameChip />
            </Row>
          )}
        </>
      }
      renderItem={(candidate) => <OpponentCard search={search} candidate={candidate} />}
      empty={<NobodyFound search={search} wanted="opponents" found={query.data} />}
    />
  );
}
