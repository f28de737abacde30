import type { Person } from '@clubmatch/contract/fields';
import type { Guest } from '@clubmatch/contract/members';
import { MAX_NAME_LENGTH } from '@clubmatch/domain/joining';
import type { Sport } from '@clubmatch/domain/sports';
import Star from 'lucide-react-native/icons/star';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Avatar } from '@/ui/avatar';
import { RowGroup } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { ShowMore } from '@/ui/show-more';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { SearchField } from '@/ui/text-field';
import { GuestForm } from './guest-form';
import { useClubmates } from './queries';

type Props = {
  title: string;
  /** Only those who play it. */
  sport?: Sport;
  /** The ids of those who were chosen already. */
  without?: readonly string[];
  onChoose: (person: Person) => void;
  /** Given, a guest can be added instead. */
  onGuest?: (guest: Guest) => void;
  onClose: () => void;
  footer?: ReactNode;
};

/** A sheet in which to choose clubmates. It is open while it is rendered, so it can take several in a row. */
export function ClubmatePicker(props: Props) {
  const { title, sport, without = [], onChoose, onGuest, onClose, footer } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const [search, setSearch] = useState('');
  const [addingGuest, setAddingGuest] = useState(false);
  const query = useClubmates({ ...(sport && { sport }), search: search.trim() });
  const people = (query.items ?? []).filter(({ id }) => !without.includes(id));

  function startOver() {
    setSearch('');
    setAddingGuest(false);
  }

  if (addingGuest && onGuest) {
    return (
      <Sheet title={title} onClose={onClose}>
        <GuestForm
          name={search.trim()}
          onBack={() => setAddingGuest(false)}
          onAdd={(guest) => {
            startOver();
            onGuest(guest);
          }}
        />
      </Sheet>
    );
  }

  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <SearchField
        label={t('clubmates.search')}
        maxLength={MAX_NAME_LENGTH}
        value={search}
        onChangeText={setSearch}
      />
      {onGuest && (
        <RowGroup>
          <ListRow
            icon={UserPlus}
            title={t('clubmates.addGuest')}
            subtitle={t('clubmates.guestHint')}
            onPress={() => setAddingGuest(true)}
          />
        </RowGroup>
      )}
      <Loaded query={query}>
        {() =>
          people.length === 0 ? (
            <Text color="muted">{t(search ? 'clubmates.nobodyNamed' : 'clubmates.nobodyYet')}</Text>
          ) : (
            <RowGroup>
              {people.map(({ favourite, ...person }) => (
                <ListRow
                  key={person.id}
                  leading={<Avatar person={person} size={36} />}
                  title={format.name(person)}
                  trailing={favourite ? <Icon glyph={Star} size={18} color="primary" /> : null}
                  onPress={() => {
                    startOver();
                    onChoose(person);
                  }}
                />
              ))}
            </RowGroup>
          )
        }
      </Loaded>
      <ShowMore query={query} />
    </Sheet>
  );
}
