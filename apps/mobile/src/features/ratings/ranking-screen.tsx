import { MAX_NAME_LENGTH } from '@clubmatch/domain/joining';
import { type Ranking, rankingsOf } from '@clubmatch/domain/ratings';
import type { Sport } from '@clubmatch/domain/sports';
import { router } from 'expo-router';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Search from 'lucide-react-native/icons/search';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/client/session';
import { Banner } from '@/ui/banner';
import { Button, IconButton } from '@/ui/button';
import { RowGroup } from '@/ui/card';
import { ChipChoice } from '@/ui/chip';
import { Column, Row } from '@/ui/layout';
import { List } from '@/ui/list';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { SportPicker, useSport } from '@/ui/sport-picker';
import { EmptyState } from '@/ui/states';
import { SearchField } from '@/ui/text-field';
import { space } from '@/ui/theme';
import { useSetOffRanking, useVisibility } from '../safety/queries';
import { ExplanationButton } from './explanation';
import { PlaceCard } from './place-card';
import { usePlace, useRanking, useStandings } from './queries';
import { RankingListRow } from './ranking-row';

export function RankingScreen() {
  const { t } = useTranslation();
  const sport = useSport('all');
  const [chosen, choose] = useState<Ranking>('singles');
  const [search, setSearch] = useState<string | null>(null);
  const offRanking = useVisibility().data?.offRanking;
  const stayOut = useSetOffRanking();
  const offered = rankingsOf(sport.value);
  const ranking = offered.includes(chosen) ? chosen : 'doubles';

  return (
    <Screen
      tab
      title={t('tabs.ranking')}
      scroll={false}
      action={
        <Row gap="none">
          <ExplanationButton />
          <IconButton
            icon={search === null ? Search : X}
            label={t(search === null ? 'ratings.search' : 'ratings.stopSearching')}
            onPress={() => setSearch(search === null ? '' : null)}
          />
        </Row>
      }
      header={
        <>
          {offRanking && (
            <Banner
              message={t('safety.offRanking.note')}
              action={{
                label: t('safety.offRanking.undo'),
                onPress: () => stayOut.attempt({ offRanking: false }),
              }}
            />
          )}
          <SportPicker {...sport} />
          <ChipChoice
            strip
            label={t('tabs.ranking')}
            options={offered.map((value) => ({ value, label: t(`ratings.ranking.${value}`) }))}
            value={ranking}
            onChange={choose}
          />
          {search !== null && (
            <SearchField
              autoFocus
              maxLength={MAX_NAME_LENGTH}
              label={t('ratings.search')}
              value={search}
              onChangeText={setSearch}
            />
          )}
        </>
      }
    >
      <RankingList
        key={sport.value + ranking}
        sport={sport.value}
        ranking={ranking}
        search={search?.trim() || undefined}
      />
    </Screen>
  );
}

type ListProps = { sport: Sport; ranking: Ranking; search: string | undefined };

function RankingList({ sport, ranking, search }: ListProps) {
  const { t } = useTranslation();
  const [aroundMe, setAroundMe] = useState(false);
  const own = usePlace(sport, ranking);
  const place = search ? undefined : own.data?.place;
  const farDown = place && !place.nearTop;
  const cursor = aroundMe && farDown ? place.cursor : undefined;
  const rows = useRanking({ sport, ranking, search, cursor });
  const me = useMe();
  const plays = me.sports.some((each) => each.sport === sport);
  // A duo of which either member stays out of the Ranking has no place either.
  const standings = useStandings(me.id).data?.standings;
  const hasDuo = standings?.some((each) => each.sport === sport && each.ranking === 'duo');
  const lacksDuo = plays && ranking === 'duo' && place === null && hasDuo === false;
  const firstUnranked = rows.items?.find(({ position }) => position === null);

  return (
    <List
      query={{ ...rows, refresh: () => Promise.all([rows.refresh(), own.refresh()]) }}
      items={rows.items}
      gap="none"
      keyOf={({ holderId }) => holderId}
      header={
        (place || lacksDuo) && (
          <Column gap="xs" style={{ marginBottom: space.sm }}>
            {place ? (
              <PlaceCard
                place={place}
                onShow={farDown && !cursor ? () => setAroundMe(true) : undefined}
              />
            ) : (
              <RowGroup>
                <ListRow
                  icon={Users}
                  title={t('ratings.noDuo')}
                  subtitle={t('duos.findPartner')}
                  onPress={() => router.push('/partners')}
                />
              </RowGroup>
            )}
            {cursor && (
              <Button
                variant="plain"
                icon={ArrowUp}
                label={t('ratings.toTop')}
                onPress={() => setAroundMe(false)}
              />
            )}
          </Column>
        )
      }
      renderItem={(row) => (
        <Column gap="xs">
          {row === firstUnranked && <Section title={t('ratings.unranked')} />}
          <RankingListRow row={row} />
        </Column>
      )}
      empty={
        search ? (
          <EmptyState icon={Search} title={t('ratings.noMatch', { search })} />
        ) : (
          <EmptyState
            icon={Trophy}
            title={t('ratings.empty')}
            message={t(ranking === 'duo' ? 'ratings.emptyDuos' : 'ratings.emptyHint')}
            action={{ label: t('ratings.findGame'), onPress: () => router.navigate('/find') }}
          />
        )
      }
    />
  );
}
