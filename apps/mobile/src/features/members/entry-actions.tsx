import type { Entry } from '@clubmatch/contract/members';
import Ban from 'lucide-react-native/icons/ban';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Unlink from 'lucide-react-native/icons/unlink';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/client/session';
import { goBack } from '@/ui/back';
import { RowGroup } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import type { Glyph } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { OfflineNote } from '@/ui/offline-banner';
import { useSetSuspended } from '../safety/queries';
import { useRelease, useRemoveEntry, useSetActive, useSetAdmin } from './queries';

type Act =
  | 'appoint'
  | 'dismiss'
  | 'reactivate'
  | 'deactivate'
  | 'suspend'
  | 'reinstate'
  | 'release'
  | 'remove';
const DANGEROUS: Act[] = ['deactivate', 'suspend', 'release', 'remove'];

/** What an admin can do to an entry as it stands. Each says what follows, and asks first. */
export function EntryActions({ entry }: { entry: Entry }) {
  const { t } = useTranslation();
  const { federationNo, fullName: name, active, suspended, isAdmin, claim } = entry;
  const isOwn = useMe().id === claim?.person.id;
  const setAdmin = useSetAdmin();
  const setActive = useSetActive();
  const setSuspended = useSetSuspended();
  const release = useRelease();
  const remove = useRemoveEntry();
  const disabled = [setAdmin, setActive, setSuspended, release, remove].some(
    ({ busy, blocked }) => busy || blocked,
  );

  function row(act: Act, icon: Glyph, carryOut: () => Promise<unknown>) {
    const label = t(`members.acts.${act}.label`);
    const danger = DANGEROUS.includes(act);
    const effect = t(`members.acts.${act}.effect`);
    const question = {
      title: t(`members.acts.${act}.question`, { name }),
      message: danger && isAdmin ? `${effect} ${t('members.acts.endsRole')}` : effect,
      confirmLabel: label,
      danger,
    };
    const ask = async () => (await confirm(question)) && carryOut();
    return (
      <ListRow
        icon={icon}
        title={label}
        danger={danger}
        trailing={null}
        disabled={disabled}
        onPress={ask}
      />
    );
  }

  return (
    <>
      <RowGroup>
        {active &&
          (isAdmin || !suspended) &&
          row(isAdmin ? 'dismiss' : 'appoint', isAdmin ? ShieldOff : ShieldCheck, () =>
            setAdmin.attempt({ federationNo, isAdmin: !isAdmin }),
          )}
        {row(active ? 'deactivate' : 'reactivate', active ? UserX : UserCheck, () =>
          setActive.attempt({ federationNo, active: !active }),
        )}
        {!isOwn &&
          row(suspended ? 'reinstate' : 'suspend', suspended ? Undo2 : Ban, () =>
            setSuspended.attempt({ federationNo, suspended: !suspended }),
          )}
        {claim
          ? claim.confirmed &&
            row('release', Unlink, () => release.attempt({ id: claim.person.id }))
          : row('remove', Trash2, () => remove.attempt({ federationNo }, goBack))}
      </RowGroup>
      <OfflineNote action={setActive} />
    </>
  );
}
