import type { AccountMember } from '@clubmatch/contract/memberships';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/client/session';
import { Badge } from '@/ui/badge';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { useAdminPassword } from './admin-password';
import { isHousehold, labelAmong, useSwitch } from './household';
import { OwnAddressSheet } from './credential-sheets';
import { useRemoveMember } from './queries';

type Props = { member: AccountMember; members: AccountMember[] };

export function MemberCard({ member, members }: Props) {
  const { t } = useTranslation();
  const { id, clubName, active, confirmed, waiting: count } = member;
  const isInUse = useMe().id === id;
  const switching = useSwitch();
  const [moving, setMoving] = useState(false);
  const household = isHousehold(members);
  const name = labelAmong(members, member);
  const named = (label: string) => ({ label, 'aria-label': `${label}: ${name}` });
  const badge = isInUse ? t('accounts.clubs.current') : t('accounts.clubs.waiting', { count });

  return (
    <>
      <Card brand={isInUse}>
        <ListRow
          prominent
          title={name}
          subtitle={household ? clubName : member.name}
          trailing={(isInUse || count > 0) && <Badge tone="accent" label={badge} />}
        />
        {!active && <Text color="muted">{t('accounts.clubs.standing.inactive')}</Text>}
        {active && !confirmed && <Text color="muted">{t('accounts.waiting.title')}</Text>}
        {!isInUse && active && switching.hasUnsent && (
          <Banner message={t('accounts.clubs.unsent')} />
        )}
        {!isInUse && (
          <Row align="stretch">
            <RemoveButton member={member} members={members} />
            {active && (
              <Button
                grow
                {...named(t('accounts.clubs.switch'))}
                busy={switching.busy}
                disabled={switching.blocked}
                onPress={() => switching.run(member, () => router.dismissTo('/find'))}
              />
            )}
          </Row>
        )}
        {household && (
          <Button
            variant="plain"
            {...named(t('accounts.household.move'))}
            onPress={() => setMoving(true)}
          />
        )}
      </Card>
      {switching.sheet}
      {moving && <OwnAddressSheet member={member} onClose={() => setMoving(false)} />}
    </>
  );
}

function RemoveButton({ member, members }: Props) {
  const { t } = useTranslation();
  const remove = useRemoveMember();
  const { attempt, sheet } = useAdminPassword();
  const name = labelAmong(members, member);
  const act = isHousehold(members) ? 'accounts.household.remove' : 'accounts.clubs.leave';
  const label = t(`${act}.label`);
  const question = {
    title: t(`${act}.question`, { name }),
    message: t(`${act}.effect`),
    confirmLabel: label,
    danger: true,
  };
  return (
    <>
      <Button
        grow
        variant="secondary"
        label={label}
        aria-label={`${label}: ${name}`}
        busy={remove.busy}
        disabled={remove.blocked}
        onPress={async () =>
          (await confirm(question)) && attempt((shown) => remove.run({ id: member.id, ...shown }))
        }
      />
      {sheet}
    </>
  );
}
