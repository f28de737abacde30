import type { Four, FourWish } from '@clubmatch/contract/find';
import { MAX_SWAPS } from '@clubmatch/domain/fours';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Avatar } from '@/ui/avatar';
import { RowGroup } from '@/ui/card';
import { Chip } from '@/ui/chip';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { toast } from '@/ui/toast';
import { useSwap } from './queries';

type Props = { four: Four; wish: FourWish; onSwapped: (four: Four) => void };

/** Replaces one player of a proposed four by the next best. Whoever made way does not come back. */
export function SwapPlayer({ four, wish, onSwapped }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const swap = useSwap();
  const [choosing, setChoosing] = useState(false);
  const [gone, setGone] = useState<string[]>([]);
  const others = four.teams.flat().slice(1);

  function swapOut(id: string) {
    setChoosing(false);
    const keepIds = others.flatMap((player) => (player.id === id ? [] : player.id));
    const withoutIds = [...gone, id].slice(-MAX_SWAPS);
    return swap.attempt({ ...wish, start: four.start, keepIds, withoutIds }, (reply) => {
      if (!reply.four) return toast(t('games.noSwap'));
      setGone(withoutIds);
      onSwapped(reply.four);
    });
  }

  return (
    <>
      <Chip
        icon={ArrowLeftRight}
        label={t('games.swap')}
        disabled={swap.blocked || swap.busy}
        onPress={() => setChoosing(true)}
      />
      <Sheet title={t('games.swapOut')} open={choosing} onClose={() => setChoosing(false)}>
        <RowGroup>
          {others
            .filter(({ id }) => id !== wish.partnerId)
            .map((player) => (
              <ListRow
                key={player.id}
                leading={<Avatar person={player} size={36} />}
                title={format.name(player)}
                onPress={() => swapOut(player.id)}
              />
            ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
