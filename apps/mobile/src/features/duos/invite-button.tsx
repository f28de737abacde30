import type { Person } from '@clubmatch/contract/fields';
import type { Sport } from '@clubmatch/domain/sports';
import Check from 'lucide-react-native/icons/check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { newId } from '@/client/new-id';
import { useFormat } from '@/i18n/format';
import { Button } from '@/ui/button';
import { toast } from '@/ui/toast';
import { askPermissionOnce } from '../notifications/permission';
import { useDuos, useInvite } from './queries';

/** Nothing for a member who has a duo in this sport. */
export function InviteButton({
  sport,
  person,
  grow,
}: {
  sport: Sport;
  person: Person;
  grow?: boolean;
}) {
  const { t } = useTranslation();
  const name = useFormat().name(person);
  const invite = useInvite();
  const { duos = [], invites = [] } = useDuos().data ?? {};
  if (duos.some((duo) => duo.sport === sport)) return null;
  const pending = invites.find((each) => each.sport === sport && each.other.id === person.id);
  const sent = pending?.incoming === false;

  function send() {
    void askPermissionOnce();
    return invite.attempt({ id: newId(), sport, memberId: person.id }, ({ formed }) =>
      toast(t(formed ? 'duos.formed' : 'duos.sent', { name })),
    );
  }

  return (
    <Button
      grow={grow}
      variant="secondary"
      icon={sent ? Check : UserPlus}
      label={t(sent ? 'duos.invited' : pending ? 'duos.accept' : 'duos.invite', { name })}
      {...(!pending && { 'aria-label': t('duos.inviteNamed', { name }) })}
      busy={invite.busy}
      disabled={sent || invite.blocked}
      onPress={send}
    />
  );
}
