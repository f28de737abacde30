import type { Membership } from '@clubmatch/contract/memberships';
import { router } from 'expo-router';
import House from 'lucide-react-native/icons/house';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/client/session';
import { Badge } from '@/ui/badge';
import { Card, RowGroup } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { labelAmong } from './household';
import { AddMemberSheet } from './household-sheets';
import { JoinButton } from './join-club';
import { MemberCard } from './member-card';
import { useClubs } from './queries';

/** The account's members: one person at several clubs, or a household. */
export function ClubsScreen() {
  const { t } = useTranslation();
  const query = useClubs();
  const [adding, setAdding] = useState(false);
  return (
    <Screen title={t('accounts.clubs.title')} back="/profile" onRefresh={query.refresh}>
      <Loaded query={query}>
        {({ federationNo, clubs, members }) => (
          <>
            {members.map((member) => (
              <MemberCard key={member.id} member={member} members={members} />
            ))}
            {clubs.map((club) => (
              <OtherClub key={club.clubId} club={club} federationNo={federationNo} />
            ))}
            <RowGroup>
              <ListRow
                icon={UserPlus}
                title={t('accounts.household.add')}
                subtitle={t('accounts.household.addHint')}
                onPress={() => setAdding(true)}
              />
            </RowGroup>
            {members.length > 1 && <Text variant="caption">{t('accounts.clubs.apart')}</Text>}
            <Text variant="caption">{t('accounts.clubs.another', { number: federationNo })}</Text>
          </>
        )}
      </Loaded>
      {adding && <AddMemberSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}

/** A club that has the number on its list, and that the account is not in. */
function OtherClub({ club, federationNo }: { club: Membership; federationNo: string }) {
  const { t } = useTranslation();
  const { clubName, city, standing } = club;
  if (standing !== 'open' && standing !== 'needs_code' && standing !== 'taken') return null;
  return (
    <Card>
      <ListRow prominent title={clubName} subtitle={city} />
      <Text color="muted">{t(`accounts.clubs.standing.${standing}`)}</Text>
      {standing !== 'taken' && <JoinButton club={club} federationNo={federationNo} />}
    </Card>
  );
}

/** Whether the account has another member to switch to. */
export const useCanSwitch = () => (useClubs().data?.members.length ?? 0) > 1;

/** The way here from Profile. It names the account's other members, and shows what waits for them. */
export function ClubsRow() {
  const { t } = useTranslation();
  const me = useMe();
  const members = useClubs().data?.members ?? [];
  const others = members.filter(({ id }) => id !== me.id);
  const count = others.reduce((sum, { waiting }) => sum + waiting, 0);
  return (
    <ListRow
      icon={House}
      title={t('accounts.clubs.title')}
      subtitle={others.map((other) => labelAmong(members, other)).join(', ') || me.club.name}
      trailing={
        count > 0 ? (
          <Badge tone="accent" label={t('accounts.clubs.waiting', { count })} />
        ) : undefined
      }
      onPress={() => router.push('/clubs')}
    />
  );
}
