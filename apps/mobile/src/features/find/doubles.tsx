import type { Person } from '@clubmatch/contract/fields';
import type { Category } from '@clubmatch/domain/genders';
import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { UnknownCourts } from '../courts/court-badge';
import { ComingEvenings } from '../evenings/coming-evenings';
import { OpenGames } from '../games/open-games';
import { OtherLevels } from '../games/other-levels';
import { useGames } from '../games/queries';
import { SeekingGroups } from '../groups/group-card';
import { NearlyEmptyClub } from '../invitations/nearly-empty-club';
import { Duos } from './duos';
import { Fours } from './fours';
import { useFours, useSearch } from './queries';
import type { Search } from './search';

/** Every way to a game of doubles, the quickest first. */
export function Doubles({ search }: { search: Search }) {
  const { t } = useTranslation();
  const { sport, format, period } = search;
  const [partner, setPartner] = useState<Person>();
  const [category, setCategory] = useState<Category>();
  const games = useGames(sport, format).items ?? [];
  const fours = useFours(sport, period, { partnerId: partner?.id, category });
  const duos = useSearch(sport, format, period);
  const windows = duos.items?.flatMap((candidate) => candidate.windows) ?? [];

  return (
    <>
      <UnknownCourts times={[...games, ...(fours.data?.items ?? []), ...windows]} />
      <OpenGames sport={sport} format={format} />
      <ComingEvenings sport={sport} />
      <Fours
        search={search}
        query={fours}
        partner={partner}
        onPartner={setPartner}
        category={category}
        onCategory={setCategory}
      />
      <SeekingGroups sport={sport} format={format} />
      <OtherLevels sport={sport} format={format} />
      <Duos search={search} query={duos} explained={fours.data?.items.length === 0} />
      <RowGroup>
        <ListRow
          icon={Users}
          title={t('partners.title')}
          subtitle={t('find.boardHint')}
          onPress={() => router.push('/partners')}
        />
      </RowGroup>
      <NearlyEmptyClub />
    </>
  );
}
