import type { Person } from '@clubmatch/contract/fields';
import type { NamedPlayer } from '@clubmatch/contract/games';
import type { Sport } from '@clubmatch/domain/sports';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { ListRow } from '@/ui/list-row';
import { ClubmatePicker } from './clubmate-picker';

type Props = {
  title: string;
  sport: Sport;
  /** Those who have a seat already. */
  without: Person[];
  disabled: boolean;
  onPick: (player: NamedPlayer, name: string | null) => unknown;
};

/** A row that asks for one clubmate or guest. */
export function PickPlayerRow({ title, sport, without, disabled, onPick }: Props) {
  const [choosing, setChoosing] = useState(false);

  function pick(player: NamedPlayer, name: string | null) {
    setChoosing(false);
    onPick(player, name);
  }
  return (
    <>
      <ListRow
        icon={UserPlus}
        title={title}
        disabled={disabled}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <ClubmatePicker
          title={title}
          sport={sport}
          without={without.map(({ id }) => id)}
          onChoose={({ id, name }) => pick({ memberId: id }, name)}
          onGuest={(guest) => pick({ guest }, guest.name)}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
