import { type Sport, formatsOf } from '@clubmatch/domain/sports';
import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/client/session';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { share } from '../clubs/share';
import { useInviteOptions } from './queries';

/** For the foot of Find. In a club that has filled up, only the way to invite somebody by name stays. */
export function NearlyEmptyClub({ sport }: { sport: Sport }) {
  const { t } = useTranslation();
  const { isAdmin, club } = useMe();
  const options = useInviteOptions().data;
  if (!options) return null;
  const { nearlyEmptyWith: count, link } = options;
  const byName = options.byName && formatsOf(sport).includes('singles') && (
    <Button
      variant="plain"
      label={t('invitations.byName.offer')}
      onPress={() => router.push('/invite')}
    />
  );
  if (count === null) return byName;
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
      {byName}
    </Card>
  );
}
