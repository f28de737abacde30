/** Opening or deleting an admin who shares the account takes its password, or a mailed code. */
import { OwnerForm } from '@clubmatch/contract/accounts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { unshownFailures, useBusy } from '@/client/action';
import { useIsOnline } from '@/client/connection';
import { isRefusal } from '@/client/failure';
import { useSchemaForm } from '@/ui/form';
import { FormSheet } from '@/ui/form-sheet';
import { Text } from '@/ui/text';
import { OwnerField } from './fields';
import { useAccount } from './queries';

type Act = (shown?: { password: string }) => Promise<unknown>;

export function AdminPasswordSheet({ act, onClose }: { act: Act; onClose: () => void }) {
  const { t } = useTranslation();
  const blocked = !useIsOnline();
  const account = useAccount().data ?? { email: '' };
  const form = useSchemaForm(() => OwnerForm, { password: '' });
  const submit = form.submit((shown) => act(shown).then(onClose), { wrong_password: 'password' });
  return (
    <FormSheet
      title={t('accounts.household.admin.title')}
      form={form}
      action={{ blocked, offlineNote: blocked ? t('offline.blocked') : undefined }}
      submitLabel={t('accounts.household.admin.submit')}
      onSubmit={submit}
      onClose={onClose}
    >
      <Text color="muted">{t('accounts.household.admin.intro')}</Text>
      <OwnerField
        form={form}
        name="password"
        account={account}
        label={t('accounts.household.sharedPassword')}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
    </FormSheet>
  );
}

/** `attempt` tries without the password, and opens `sheet` if that is refused. Other failures become a toast. */
export function useAdminPassword() {
  const { busy, during } = useBusy();
  const [refused, setRefused] = useState<{ act: Act }>();
  const attempt = (act: Act) =>
    during(act).catch((error: unknown) => {
      if (isRefusal(error, 'admin_needs_password')) setRefused({ act });
      else unshownFailures.emit(error);
    });
  const sheet = refused && (
    <AdminPasswordSheet {...refused} onClose={() => setRefused(undefined)} />
  );
  return { attempt, busy, sheet };
}
