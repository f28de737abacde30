import LogOut from 'lucide-react-native/icons/log-out';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/client/session';
import { IconButton } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { useSignOut } from '@/ui/sign-out';
import { labelAmong, useSwitch } from './household';
import { useClubs } from './queries';

/** Goes back to another member of the account or, if there is none, signs out. */
export function LeaveSetupButton() {
  const { t } = useTranslation();
  const me = useMe();
  const signOut = useSignOut();
  const switching = useSwitch();
  const members = useClubs().data?.members ?? [];
  // The oldest comes first, and is the one most likely to be set up.
  const other = members.find(({ id, active, confirmed }) => id !== me.id && active && confirmed);
  if (!other)
    return <IconButton icon={LogOut} label={t('members.signOut')} onPress={signOut.run} />;
  return (
    <>
      <Chip
        icon={Undo2}
        label={t('accounts.household.back')}
        aria-label={t('accounts.household.backTo', { name: labelAmong(members, other) })}
        disabled={switching.busy || switching.blocked}
        onPress={() => switching.run(other)}
      />
      {switching.sheet}
    </>
  );
}
