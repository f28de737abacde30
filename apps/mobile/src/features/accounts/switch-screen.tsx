import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '@/client/failure';
import { outbox } from '@/client/outbox';
import { memberIdOf, session, useSession } from '@/client/session';
import { switchMember } from '@/client/sign-in';
import { describeFailure } from '@/i18n/failures';
import { Banner } from '@/ui/banner';
import { Screen } from '@/ui/screen';
import { Skeleton } from '@/ui/states';
import { AdminPasswordSheet } from './admin-password';
import { speakMembersLanguage } from './queries';

type Params = { clubId: string; memberId: string; to?: string };

async function follow({ clubId, memberId, to }: Params, shown?: { password: string }) {
  if (memberIdOf(session.get()) !== memberId) {
    await outbox.flush();
    await switchMember({ clubId, memberId, ...shown });
    await speakMembersLanguage();
  }
  router.dismissTo('/find');
  if (to && /^\/\w/.test(to)) router.navigate(to);
}

/** Where a household's push leads: it switches to the member that it is for, and goes on. */
export function SwitchScreen() {
  const { t } = useTranslation();
  const { clubId, memberId, to } = useLocalSearchParams<Params>();
  const isSignedIn = useSession().status === 'signedIn';
  const [failure, setFailure] = useState<unknown>();
  const [isAsking, setAsking] = useState(false);
  useEffect(() => {
    if (!isSignedIn || failure) return;
    follow({ clubId, memberId, to }).catch((error: unknown) => {
      setFailure(error);
      setAsking(isRefusal(error, 'admin_needs_password'));
    });
  }, [isSignedIn, failure, clubId, memberId, to]);

  if (!isSignedIn) return <Redirect href="/welcome" />;
  const retry = { label: t('app.retry'), onPress: () => setFailure(undefined) };
  return (
    <Screen title={t('accounts.clubs.switch')} back="/find">
      {failure ? <Banner message={describeFailure(failure)} action={retry} /> : <Skeleton />}
      {isAsking && (
        <AdminPasswordSheet
          act={(shown) => follow({ clubId, memberId, to }, shown)}
          onClose={() => setAsking(false)}
        />
      )}
    </Screen>
  );
}
