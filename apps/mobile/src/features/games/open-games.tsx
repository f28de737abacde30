import type { Format, Sport } from '@clubmatch/domain/sports';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';
import { Section } from '@/ui/section';
import { ShowMore } from '@/ui/show-more';
import { GameCard } from './game-card';
import { useGames } from './queries';

/** Full games, which only have a waiting list, and any more than two wait behind a button. */
export function OpenGames({ sport, format }: { sport: Sport; format: Format }) {
  const { t } = useTranslation();
  const [all, showAll] = useState(false);
  const query = useGames(sport, format);
  const { items: games = [], hasMore } = query;
  if (games.length === 0) return null;
  const shown = all
    ? games
    : games.filter(({ freeSeats, mine }) => freeSeats > 0 || mine).slice(0, 2);
  return (
    <Section title={t('games.toJoin')}>
      {shown.map((game) => (
        <GameCard key={game.id} game={game} linked />
      ))}
      {shown.length < games.length ? (
        <Button
          variant="plain"
          label={
            hasMore ? t('app.showMore') : t('games.more', { count: games.length - shown.length })
          }
          onPress={() => showAll(true)}
        />
      ) : (
        <ShowMore query={query} />
      )}
    </Section>
  );
}
