import AtSign from 'lucide-react-native/icons/at-sign';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { EmailSheet, PasswordSheet } from './credential-sheets';
import { DownloadRow } from './download-row';
import { useAccount } from './queries';
import { SignIns } from './sign-ins';

export function AccountScreen() {
  const { t } = useTranslation();
  const query = useAccount();
  const [changing, setChanging] = useState<'email' | 'password'>();
  const close = () => setChanging(undefined);
  return (
    <Screen title={t('accounts.account.title')} back="/profile" onRefresh={query.refresh}>
      <Loaded query={query}>
        {({ email, hasPassword, signIns }) => (
          <>
            <RowGroup>
              <ListRow
                icon={AtSign}
                title={t('accounts.changeEmail.title')}
                subtitle={email}
                onPress={() => setChanging('email')}
              />
              <ListRow
                icon={KeyRound}
                title={t(hasPassword ? 'accounts.changePassword' : 'accounts.addPassword')}
                subtitle={hasPassword ? undefined : t('accounts.noPassword')}
                onPress={() => setChanging('password')}
              />
              <DownloadRow />
            </RowGroup>
            <SignIns signIns={signIns} />
          </>
        )}
      </Loaded>
      {query.data && changing === 'email' && <EmailSheet account={query.data} onClose={close} />}
      {query.data && changing === 'password' && (
        <PasswordSheet account={query.data} onClose={close} />
      )}
    </Screen>
  );
}
