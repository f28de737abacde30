import { SignInForm } from '@clubmatch/contract/accounts';
import { Redirect, router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { call } from '@/client/api';
import { refusalError, refusalOf } from '@/client/failure';
import { useSession } from '@/client/session';
import { signOut } from '@/client/sign-in';
import { goBack } from '@/ui/back';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { RowGroup } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { FormFailure, useSchemaForm } from '@/ui/form';
import { PendingScreen } from '@/ui/pending-screen';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';
import { toast } from '@/ui/toast';
import { Passage } from '../safety/passage';
import { DownloadRow } from './download-row';
import { isHousehold, personName } from './household';
import { EmailField, OwnerField } from './fields';
import { showUnreachable, useAccount, useClubs } from './queries';
import { typedEmail } from './typed-email';

export function OwnDeletionScreen() {
  const { t } = useTranslation();
  const query = useAccount();
  const leave = () => signOut().then(() => toast(t('accounts.deletion.done')));
  if (!query.data) {
    return <PendingScreen title={t('accounts.deletion.title')} back="/profile" query={query} />;
  }
  return (
    <DeletionForm email={query.data.email} hasPassword={query.data.hasPassword} onDeleted={leave}>
      <HouseholdWarning />
      <RowGroup>
        <DownloadRow />
      </RowGroup>
    </DeletionForm>
  );
}

function HouseholdWarning() {
  const { t } = useTranslation();
  const members = useClubs().data?.members ?? [];
  if (!isHousehold(members)) return null;
  const names = [...new Set(members.map(personName))].join(', ');
  const action = { label: t('accounts.deletion.onlyOne'), onPress: () => router.push('/clubs') };
  return <Banner message={t('accounts.deletion.household', { names })} action={action} />;
}

/** Needs no sign-in, which an inactive or suspended member cannot get. */
export function PublicDeletionScreen() {
  const { t } = useTranslation();
  const [deleted, setDeleted] = useState(false);
  const session = useSession();
  const isSignedIn = session.status === 'signedIn';
  if (isSignedIn && session.me.confirmed) return <Redirect href="/account/delete" withAnchor />;
  async function finish() {
    if (isSignedIn) await signOut();
    setDeleted(true);
  }
  if (deleted) {
    const action = { label: t('app.done'), onPress: goBack };
    return (
      <Screen title={t('accounts.deletion.title')} back="/welcome">
        <EmptyState icon={Check} title={t('accounts.deletion.done')} action={action} />
      </Screen>
    );
  }
  return (
    <DeletionForm onDeleted={finish}>
      <Button
        variant="plain"
        label={t('accounts.forgot.title')}
        onPress={() => router.push('/forgot-password')}
      />
    </DeletionForm>
  );
}

type Props = {
  email?: string;
  hasPassword?: boolean;
  onDeleted: () => unknown;
  children: ReactNode;
};

function DeletionForm({ email, hasPassword, onDeleted, children }: Props) {
  const { t } = useTranslation();
  const form = useSchemaForm(() => SignInForm, { email: email ?? typedEmail.get(), password: '' });
  const typed = useWatch({ control: form.control, name: 'email' });
  const [clubWithoutAdmin, setClubWithoutAdmin] = useState<string>();
  const label = t('accounts.deletion.submit');

  function startOver() {
    setClubWithoutAdmin(undefined);
    form.clearErrors();
  }

  async function remove(credentials: typeof SignInForm.infer) {
    startOver();
    const sure = await confirm({
      title: t('accounts.deletion.question'),
      message: t('accounts.deletion.final', { email: credentials.email }),
      confirmLabel: label,
      danger: true,
    });
    if (!sure) return;
    try {
      await call('accounts.delete', credentials);
      await onDeleted();
    } catch (error) {
      const refusal = refusalOf(error);
      if (refusal?.code === 'successor_needed') setClubWithoutAdmin(String(refusal.values?.club));
      // The address is the account's own, so only the password can be wrong.
      if (email && refusal?.code === 'wrong_credentials')
        throw refusalError({ code: 'wrong_password' });
      showUnreachable(form)(error);
    }
  }
  const submit = form.submit(remove, { wrong_credentials: 'password', wrong_password: 'password' });

  return (
    <Screen
      title={t('accounts.deletion.title')}
      back={email ? '/profile' : '/welcome'}
      footer={
        <>
          <FormFailure form={form} />
          {clubWithoutAdmin !== undefined && (
            <SuccessorButton clubName={clubWithoutAdmin} onLeave={startOver} />
          )}
          <Button variant="danger" label={label} busy={form.busy} onPress={submit} />
        </>
      }
    >
      <RowGroup>
        <Passage title={t('accounts.deletion.goes')}>{t('accounts.deletion.goesText')}</Passage>
        <Passage title={t('accounts.deletion.stays')}>{t('accounts.deletion.staysText')}</Passage>
      </RowGroup>
      {!email && <EmailField form={form} name="email" next="password" />}
      <OwnerField
        form={form}
        name="password"
        account={{ email: typed, hasPassword }}
        label={t('accounts.password')}
        hint={t('accounts.deletion.passwordHint')}
        onSubmitEditing={submit}
      />
      {children}
    </Screen>
  );
}

/** Leads a club's only admin to where they can appoint another. */
function SuccessorButton({ clubName, onLeave }: { clubName: string; onLeave: () => void }) {
  const { t } = useTranslation();
  const session = useSession();
  const elsewhere = session.status === 'signedIn' && session.me.club.name !== clubName;
  function go() {
    onLeave();
    router.push(elsewhere ? '/clubs' : '/admin/members?filter=registered');
  }
  return (
    <Button
      label={t(elsewhere ? 'accounts.clubs.title' : 'accounts.deletion.successor')}
      onPress={go}
    />
  );
}
