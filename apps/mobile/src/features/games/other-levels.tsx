import type { Format, Sport } from '@clubmatch/domain/sports';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';
import { Section } from '@/ui/section';
import { ShowMore } from '@/ui/show-more';
import { Loaded } from '@/ui/states';
import { GameCard } from './game-card';
import { useGames, useGamesAtOtherLevels } from './queries';

type Props = { sport: Sport; format: Format };

/** Games that the member can only ask to join. They wait behind a button. */
export function OtherLevels({ sport, format }: Props) {
  const { t } = useTranslation();
  const [shown, show] = useState(false);
  const hasAny = useGames(sport, format).data?.hasOtherLevels;
  if (!hasAny) return null;
  if (shown) return <Listed sport={sport} format={format} />;
  return <Button variant="plain" label={t('games.otherLevels')} onPress={() => show(true)} />;
}

function Listed({ sport, format }: Props) {
  const { t } = useTranslation();
  const query = useGamesAtOtherLevels(sport, format);
  return (
    <Section title={t('games.otherLevels')}>
      <Loaded query={query}>
        {() => query.items?.map((game) => <GameCard key={game.id} game={game} linked />)}
      </Loaded>
      <ShowMore query={query} />
    </Section>
  );
}
