import type { BookingFeed, CourtName, Mapping } from '@clubmatch/contract/imports';
import { courtLabel } from '@clubmatch/domain/court-labels';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Badge } from '@/ui/badge';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { RowGroup } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { Checkbox, toggled } from '@/ui/toggles';
import { ShortList } from './short-list';

type Props = {
  names: CourtName[];
  courts: BookingFeed['courts'];
  onMap: (entry: Mapping[number]) => unknown;
};

/** The names that a file or feed uses for courts, each with the club's courts that it stands for. */
export function CourtMapping({ names, courts, onMap }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const [editing, setEditing] = useState<CourtName>();
  const unmapped = names.filter((entry) => entry.courtIds === null);
  const items = [...unmapped, ...names.filter((entry) => entry.courtIds !== null)];

  function subtitle({ bookings, courtIds }: CourtName) {
    const count = t('imports.bookingCount', { count: bookings });
    const chosen = courts
      .filter(({ id }) => courtIds?.includes(id))
      .map((court) => courtLabel(court, courts));
    return courtIds ? `${count} → ${format.list(chosen) || t('imports.mapping.ignored')}` : count;
  }

  return (
    <>
      {unmapped.length > 0 && (
        <Banner message={t('imports.mapping.unmapped', { count: unmapped.length })} />
      )}
      <ShortList
        title={t('imports.mapping.title')}
        list={{ count: items.length, items }}
        row={(entry) => (
          <ListRow
            key={entry.name}
            title={entry.name}
            subtitle={subtitle(entry)}
            trailing={
              entry.courtIds ? undefined : (
                <Badge tone="caution" label={t('imports.mapping.choose')} />
              )
            }
            onPress={() => setEditing(entry)}
          />
        )}
      />
      {editing && (
        <MappingSheet
          entry={editing}
          courts={courts}
          onClose={() => setEditing(undefined)}
          onSave={(courtIds) => {
            setEditing(undefined);
            onMap({ name: editing.name, courtIds });
          }}
        />
      )}
    </>
  );
}

type SheetProps = Pick<Props, 'courts'> & {
  entry: CourtName;
  onSave: (courtIds: string[]) => void;
  onClose: () => void;
};

function MappingSheet({ entry, courts, onSave, onClose }: SheetProps) {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState(entry.courtIds ?? []);
  const footer = (
    <>
      <Button label={t('app.save')} disabled={chosen.length === 0} onPress={() => onSave(chosen)} />
      <Button variant="secondary" label={t('imports.mapping.ignore')} onPress={() => onSave([])} />
    </>
  );
  return (
    <Sheet
      title={t('imports.mapping.which', { name: entry.name })}
      onClose={onClose}
      footer={footer}
    >
      <Text color="muted">{t('imports.mapping.remembered')}</Text>
      <RowGroup>
        {courts.map(({ id, name, sport }) => (
          <Checkbox
            key={id}
            label={name}
            hint={t(`sport.${sport}`)}
            value={chosen.includes(id)}
            onChange={() => setChosen(toggled(chosen, id))}
          />
        ))}
        <ListRow
          icon={Plus}
          title={t('imports.mapping.addCourt')}
          onPress={() => {
            onClose();
            router.push('/admin/courts');
          }}
        />
      </RowGroup>
    </Sheet>
  );
}
