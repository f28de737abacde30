import type { AccountMember } from '@clubmatch/contract/memberships';
import { useIsOnline } from '@/client/connection';
import { outbox } from '@/client/outbox';
import { switchMember } from '@/client/sign-in';
import { useStore } from '@/client/store';
import { i18n } from '@/i18n/language';
import { toast } from '@/ui/toast';
import { useAdminPassword } from './admin-password';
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
  const { attempt, busy, sheet } = useAdminPassword();
  const hasUnsent = useStore(outbox.entries).some(({ refusal }) => !refusal);

  const run = ({ clubId, id, name, clubName }: AccountMember, onDone?: () => void) =>
    attempt(async (shown) => {
      await switchMember({ clubId, memberId: id, ...shown });
      await speakMembersLanguage();
      if (name) toast(i18n.t('accounts.clubs.switched', { name, club: clubName }));
      onDone?.();
    });
  return { run, sheet, busy, hasUnsent, blocked: hasUnsent || !isOnline };
}
