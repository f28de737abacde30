import type { Format, Sport } from '@clubmatch/domain/sports';
import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/ui/banner';
import { List } from '@/ui/list';
import { Section } from '@/ui/section';
import { InviteButton } from '../duos/invite-button';
import { OpenGames } from '../games/open-games';
import { CandidateCard } from './candidate-card';
import { NobodyFound } from './nobody-found';
import { useSearch } from './queries';

export type SearchProps = { sport: Sport; days: number; tools: ReactNode };

/** Opponents or, in doubles for a member without a duo, possible partners. */
export function Candidates({ sport, format, days, tools }: SearchProps & { format: Format }) {
  const { t } = useTranslation();
  const query = useSearch(sport, format, days);
  const { finds, total = 0, suggestion } = query.data ?? {};
  const partners = finds === 'partners';
  const counted = format === 'singles' || partners ? 'find.total' : 'find.totalDuos';

  return (
    <List
      query={query}
      items={query.items}
      keyOf={({ id }) => id}
      header={
        <>
          {tools}
          {format === 'singles' && <OpenGames sport={sport} format={format} />}
          {partners && <Banner tone="good" icon={Users} message={t('find.noDuo')} />}
          {total > 0 && <Section title={t(counted, { count: total })} />}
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
            onPress={() => router.push(`/challenge/new?sport=${sport}&format=${format}&opponent=${candidate.id}`)}
          />
        )
      }
      empty={<NobodyFound sport={sport} title={t(partners ? 'find.noPartners' : 'find.empty')} suggestion={suggestion} />}
    />
  );
}
