import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Avatar } from '@/ui/avatar';
import { IconButton } from '@/ui/button';
import { RowGroup } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { ClubmatePicker } from '../clubmates/clubmate-picker';
import { useOrganisers, useSetOrganiser } from './queries';

/** For an admin: the members who may plan and run evenings. */
export function Organisers() {
  const { t } = useTranslation();
  const format = useFormat();
  const { items = [] } = useOrganisers().data ?? {};
  const set = useSetOrganiser();
  const [adding, setAdding] = useState(false);
  const close = () => setAdding(false);
  return (
    <Section title={t('evenings.organisers')}>
      <RowGroup>
        {items.map((person) => (
          <ListRow
            key={person.id}
            leading={<Avatar person={person} size={36} />}
            title={format.name(person)}
            trailing={
              <IconButton
                icon={X}
                label={`${t('app.remove')}: ${format.name(person)}`}
                disabled={set.blocked}
                onPress={() => set.attempt({ id: person.id, organises: false })}
              />
            }
          />
        ))}
        <ListRow
          icon={UserPlus}
          title={t('evenings.addOrganiser')}
          disabled={set.blocked}
          onPress={() => setAdding(true)}
        />
      </RowGroup>
      <Text variant="caption">{t('evenings.organisersHint')}</Text>
      {adding && (
        <ClubmatePicker
          title={t('evenings.addOrganiser')}
          without={items.map(({ id }) => id)}
          onChoose={({ id }) => set.attempt({ id, organises: true }, close)}
          onClose={close}
        />
      )}
    </Section>
  );
}
