import { router } from 'expo-router';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/client/session';
import { Button } from '@/ui/button';
import { Card, RowGroup } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { share } from '../clubs/share';
import { useInviteOptions } from './queries';

/** Tells Find why it has so few clubmates to show. Nothing once the club has filled up. */
export function NearlyEmptyClub() {
  const { t } = useTranslation();
  const { isAdmin, club } = useMe();
  const { nearlyEmptyWith: count, link } = useInviteOptions().data ?? {};
  if (!count) return null;
  if (isAdmin && count === 1) return <SetUpClub />;
  const message = t('clubs.invite.message', { club: club.name, url: link });
  return (
    <Card gap="md">
      <ListRow
        prominent
        icon={UserPlus}
        title={t('invitations.nearlyEmpty.title', { count })}
        subtitle={t('invitations.nearlyEmpty.hint')}
      />
      {(isAdmin || link) && (
        <Button
          variant="secondary"
          label={t('invitations.nearlyEmpty.invite')}
          onPress={() => (isAdmin ? router.push('/admin/invite') : share(message))}
        />
      )}
    </Card>
  );
}

/** The first admin arrives in Find like any member, and their work begins in Club admin. */
function SetUpClub() {
  const { t } = useTranslation();
  return (
    <Card brand gap="md">
      <ListRow
        prominent
        icon={UserPlus}
        title={t('invitations.nearlyEmpty.title', { count: 1 })}
        subtitle={t('invitations.nearlyEmpty.setUpHint')}
      />
      <Button label={t('admin.checklist')} onPress={() => router.push('/admin')} />
    </Card>
  );
}

/** Leads to a challenge for somebody who has not joined, in a club that allows it. */
export function InviteByNameRow() {
  const { t } = useTranslation();
  if (!useInviteOptions().data?.byName) return null;
  return (
    <RowGroup>
      <ListRow
        icon={MailPlus}
        title={t('invitations.byName.title')}
        onPress={() => router.push('/invite')}
      />
    </RowGroup>
  );
}
