import type { Standing } from '@clubmatch/contract/ratings';
import { formatsOf } from '@clubmatch/domain/sports';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ExplanationButton } from '@/features/ratings/explanation';
import { useStandings } from '@/features/ratings/queries';
import { StandingCard } from '@/features/ratings/standing-card';
import { Button } from '@/ui/button';
import { Section } from '@/ui/section';
import { Loaded, Skeleton } from '@/ui/states';
import { Text } from '@/ui/text';
import { FeedCard } from './feed-card';
import { useFeed } from './queries';

const MATCHES_AT_FIRST = 2;

/** One rating for each sport is always shown, and the others once they have a result. */
const worthShowing = ({ sport, ranking, matchesPlayed }: Standing) =>
  matchesPlayed > 0 || ranking === formatsOf(sport)[0];

/** A member's tiers, rating graphs and recent matches. */
export function PlayerRecord({ memberId }: { memberId: string }) {
  const { t } = useTranslation();
  const record = useStandings(memberId);
  const feed = useFeed(memberId);
  const [expanded, setExpanded] = useState(false);
  const all = feed.items ?? [];
  const shown = expanded ? all : all.slice(0, MATCHES_AT_FIRST);

  return (
    <>
      <Section title={t('ratings.title')} aside={<ExplanationButton />}>
        <Loaded query={record} skeleton={<Skeleton rows={1} />}>
          {({ standings }) =>
            standings
              .filter(worthShowing)
              .map((standing) => (
                <StandingCard
                  key={standing.sport + standing.ranking}
                  standing={standing}
                  memberId={memberId}
                />
              ))
          }
        </Loaded>
      </Section>
      <Section title={t('feed.recent')}>
        <Loaded query={feed} skeleton={<Skeleton rows={1} />}>
          {() => all.length === 0 && <Text color="muted">{t('feed.empty')}</Text>}
        </Loaded>
        {shown.map((entry) => (
          <FeedCard key={entry.match.id} entry={entry} onKudos={feed.toggleKudos} />
        ))}
        {(shown.length < all.length || feed.hasMore) && (
          <Button
            variant="plain"
            label={t('app.showMore')}
            busy={feed.isLoadingMore}
            onPress={expanded ? feed.loadMore : () => setExpanded(true)}
          />
        )}
      </Section>
    </>
  );
}
