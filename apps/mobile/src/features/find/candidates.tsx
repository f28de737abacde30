import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { List } from '@/ui/list';
import { Section } from '@/ui/section';
import { openCompose } from '../challenges/open-compose';
import { usePendingWith } from '../challenges/queries';
import { UnknownCourts } from '../courts/court-badge';
import { InviteButton } from '../duos/invite-button';
import { usePartner } from '../duos/queries';
import { OpenGames } from '../games/open-games';
import { CandidateCard } from './candidate-card';
import { NobodyFound } from './nobody-found';
import { datesOf } from '../plans/periods';
import { useSearch } from './queries';
import type { Search } from './search';

/** Opponents or, in doubles for a member without a duo, possible partners. */
export function Candidates({ search }: { search: Search }) {
  const { t } = useTranslation();
  const words = useFormat();
  const { sport, format, period, tools } = search;
  const query = useSearch(sport, format, period);
  const pendingWith = usePendingWith(sport);
  const partner = usePartner(sport, format);
  const { finds, total = 0, suggestion } = query.data ?? {};
  const partners = finds === 'partners';
  const counted = format === 'singles' || partners ? 'find.total' : 'find.totalDuos';
  const challenge = (opponent: string) =>
    openCompose({ sport, format, opponent, ...datesOf(period, words.today()) });

  return (
    <List
      query={query}
      items={query.items}
      keyOf={({ id }) => id}
      header={
        <>
          {tools}
          {format === 'singles' && <OpenGames sport={sport} format={format} />}
          {partners && total > 0 && <Banner tone="good" icon={Users} message={t('find.noDuo')} />}
          {total > 0 && <Section title={t(counted, { count: total })} />}
          <UnknownCourts times={query.items?.flatMap(({ windows }) => windows) ?? []} />
        </>
      }
      renderItem={(candidate) =>
        partners ? (
          <CandidateCard candidate={candidate}>
            {candidate.players.map((person) => (
              <InviteButton key={person.id} sport={sport} person={person} />
            ))}
          </CandidateCard>
        ) : (
          <CandidateCard
            candidate={candidate}
            challenged={Boolean(pendingWith(candidate.id))}
            onPress={() => challenge(candidate.id)}
          />
        )
      }
      empty={
        <NobodyFound
          search={search}
          title={t(partners ? 'find.noPartners' : 'find.empty')}
          message={partner && t('find.bothFree', { name: words.firstName(partner) })}
          suggestion={suggestion}
        >
          {partners && (
            <Button
              variant="secondary"
              label={t('find.toBoard')}
              onPress={() => router.push('/partners')}
            />
          )}
        </NobodyFound>
      }
    />
  );
}
