import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { FieldButton } from '@/ui/select';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { SearchField } from '@/ui/text-field';

const MOST_SHOWN = 8;

const readable = (zone: string) => zone.replaceAll('_', ' ');

type Props = { zones: string[]; value: string; onChange: (zone: string) => void; error?: string };

/** There are some four hundred zones, so this searches where a Select would list. */
export function ZoneField({ zones, value, onChange, error }: Props) {
  const { t } = useTranslation();
  const [search, setSearch] = useState<string>();
  const wanted = readable(search?.trim() || value.replace(/\/.*/, '')).toLowerCase();
  const found = zones.filter((zone) => readable(zone).toLowerCase().includes(wanted));
  const close = () => setSearch(undefined);
  const choose = (zone: string) => {
    close();
    onChange(zone);
  };

  const label = t('clubs.settings.zone');
  return (
    <>
      <FieldButton
        label={label}
        hint={t('clubs.settings.zoneHint')}
        error={error}
        shown={readable(value)}
        onPress={() => setSearch('')}
      />
      <Sheet title={label} open={search !== undefined} onClose={close}>
        <SearchField
          label={t('clubs.settings.zoneSearch')}
          value={search ?? ''}
          onChangeText={setSearch}
        />
        {found.length > 0 ? (
          <RowGroup>
            {found.slice(0, MOST_SHOWN).map((zone) => (
              <ListRow key={zone} title={readable(zone)} onPress={() => choose(zone)} />
            ))}
          </RowGroup>
        ) : (
          <Text color="muted">{t('clubs.settings.noZone')}</Text>
        )}
      </Sheet>
    </>
  );
}
