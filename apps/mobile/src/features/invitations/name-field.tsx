import { NameSearch } from '@clubmatch/contract/invitations';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Output } from '@/client/routes';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { RowGroup } from '@/ui/card';
import { FormFailure, FormText, useSchemaForm } from '@/ui/form';
import { Checkbox } from '@/ui/toggles';
import { useNameSearch } from './queries';

type Props = { value: string | undefined; onChange: (name: string | undefined) => void };

/** Finds somebody on the club's list by a typed name. The server never gives more than a few. */
export function ListedNameField({ value, onChange }: Props) {
  const { t } = useTranslation();
  const search = useNameSearch();
  const form = useSchemaForm(() => NameSearch, { name: '' });
  const [found, setFound] = useState<Output<'invitations.search'>>();
  const submit = form.submit(async (typed) => {
    const reply = await search.run(typed);
    setFound(reply);
    onChange(reply.names.length === 1 ? reply.names[0] : undefined);
  });
  return (
    <>
      <FormText
        form={form}
        name="name"
        label={t('invitations.byName.name')}
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        onSubmitEditing={submit}
      />
      <Button
        variant="secondary"
        icon={Search}
        label={t('invitations.byName.search')}
        busy={form.busy}
        disabled={search.blocked}
        onPress={submit}
      />
      <FormFailure form={form} />
      {found?.names.length === 0 && (
        <Banner message={t(`invitations.byName.${found.tooMany ? 'tooMany' : 'notFound'}`)} />
      )}
      {found && found.names.length > 0 && (
        <RowGroup>
          {found.names.map((name) => (
            <Checkbox
              key={name}
              label={name}
              value={name === value}
              onChange={(isOn) => onChange(isOn ? name : undefined)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
