import type { AccountMember } from '@clubmatch/contract/memberships';
import { unshownFailures, useBusy } from '@/client/action';
import { useIsOnline } from '@/client/connection';
import { outbox } from '@/client/outbox';
import { switchMember } from '@/client/sign-in';
import { useStore } from '@/client/store';
import { i18n } from '@/i18n/language';
import { toast } from '@/ui/toast';
import { speakMembersLanguage } from './queries';

export const isHousehold = (members: AccountMember[]) =>
  new Set(members.map(({ federationNo }) => federationNo)).size > 1;

/** An unconfirmed member may not have a name yet. */
export const personName = ({ name, federationNo }: AccountMember) => name || federationNo;

/** What tells an account's members apart: the person in a household, and otherwise the club. */
export const labelAmong = (members: AccountMember[], member: AccountMember) =>
  isHousehold(members) ? personName(member) : member.clubName;

export function useSwitch() {
  const isOnline = useIsOnline();
  const { busy, during } = useBusy();
  const hasUnsent = useStore(outbox.entries).some(({ refusal }) => !refusal);

  /** Resolves with whether it worked. A failure becomes a toast. */
  async function run({ clubId, id, name, clubName }: AccountMember) {
    try {
      await during(() => switchMember({ clubId, memberId: id }).then(speakMembersLanguage));
    } catch (error) {
      unshownFailures.emit(error);
      return false;
    }
    if (name) toast(i18n.t('accounts.clubs.switched', { name, club: clubName }));
    return true;
  }
  return { run, busy, hasUnsent, blocked: hasUnsent || !isOnline };
}
