import type { Format, Sport } from '@clubmatch/domain/sports';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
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
  return (
    <RowGroup>
      <ListRow
        icon={ArrowUpDown}
        title={t('games.otherLevels')}
        trailing={<Icon glyph={ChevronDown} />}
        onPress={() => show(true)}
      />
    </RowGroup>
  );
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
