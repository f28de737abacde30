import type { Person } from '@clubmatch/contract/fields';
import type { Format, Sport } from '@clubmatch/domain/sports';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Avatar } from '@/ui/avatar';
import { RowGroup } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { ClubmatePicker } from '../clubmates/clubmate-picker';

/** The places beside the member's own. */
export const seatsOf = {
  singles: ['opponent'],
  doubles: ['partner', 'opponent', 'secondOpponent'],
} as const satisfies Record<Format, string[]>;

export type Seat = (typeof seatsOf)[Format][number];
export type Seated = Partial<Record<Seat, Person>>;

type Props = {
  sport: Sport;
  seats: readonly Seat[];
  seated: Seated;
  onChange: (seated: Seated) => void;
};

/** After each choice the picker goes on to the next empty seat. */
export function AddPlayers({ sport, seats, seated, onChange }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const [filling, setFilling] = useState<Seat>();

  function choose(seat: Seat, person: Person) {
    const others = Object.entries(seated).filter(([, other]) => other.id !== person.id);
    const next: Seated = { ...Object.fromEntries(others), [seat]: person };
    setFilling(seats.find((each) => !next[each]));
    onChange(next);
  }

  return (
    <>
      <RowGroup>
        {seats.map((seat) => {
          const [person, role] = [seated[seat], t(`results.add.seat.${seat}`)];
          const shown = person
            ? {
                leading: <Avatar person={person} size={36} />,
                title: format.name(person),
                subtitle: role,
              }
            : { icon: UserPlus, title: role, subtitle: t('results.add.choose') };
          return <ListRow key={seat} {...shown} onPress={() => setFilling(seat)} />;
        })}
      </RowGroup>
      {filling && (
        <ClubmatePicker
          title={t(`results.add.seat.${filling}`)}
          sport={sport}
          onChoose={(person) => choose(filling, person)}
          onClose={() => setFilling(undefined)}
        />
      )}
    </>
  );
}
