import type { Membership } from '@clubmatch/contract/accounts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { unshownFailures, useBusy } from '@/client/action';
import { useIsOnline } from '@/client/connection';
import { outbox } from '@/client/outbox';
import { switchClub } from '@/client/sign-in';
import { useStore } from '@/client/store';
import { Badge } from '@/ui/badge';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { JoinButton } from './join-club';
import { useClubs, useLeaveClub } from './queries';

export function ClubsScreen() {
  const { t } = useTranslation();
  const query = useClubs();
  return (
    <Screen title={t('accounts.clubs.title')} back="/profile" onRefresh={query.refresh}>
      <Loaded query={query}>
        {({ federationNo, clubs }) => (
          <>
            {clubs.map((club) => (
              <ClubCard key={club.clubId} club={club} federationNo={federationNo} />
            ))}
            {clubs.length > 1 && <Text variant="caption">{t('accounts.clubs.apart')}</Text>}
            <Text variant="caption">{t('accounts.clubs.another', { number: federationNo })}</Text>
          </>
        )}
      </Loaded>
    </Screen>
  );
}

type Props = { club: Membership };

function ClubCard({ club, federationNo }: Props & { federationNo: string }) {
  const { t } = useTranslation();
  const { clubName, city, standing } = club;
  const hasUnsent = useStore(outbox.entries).some(({ refusal }) => !refusal);
  return (
    <Card brand={standing === 'current'}>
      <ListRow
        prominent
        title={clubName}
        subtitle={city}
        trailing={
          standing === 'current' && <Badge tone="accent" label={t('accounts.clubs.current')} />
        }
      />
      {standing !== 'current' && standing !== 'member' && (
        <Text color="muted">{t(`accounts.clubs.standing.${standing}`)}</Text>
      )}
      {standing === 'member' && hasUnsent && <Banner message={t('accounts.clubs.unsent')} />}
      {(standing === 'member' || standing === 'inactive') && (
        <Row align="stretch">
          <LeaveButton club={club} />
          {standing === 'member' && <SwitchButton club={club} disabled={hasUnsent} />}
        </Row>
      )}
      {(standing === 'open' || standing === 'needs_code') && (
        <JoinButton club={club} federationNo={federationNo} />
      )}
    </Card>
  );
}

function SwitchButton({ club: { clubId, clubName }, disabled }: Props & { disabled: boolean }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { busy, during } = useBusy();
  const label = t('accounts.clubs.switch');
  function arrive() {
    router.dismissTo('/find');
    toast(t('accounts.clubs.switched', { club: clubName }));
  }
  const move = () => during(() => switchClub(clubId)).then(arrive, unshownFailures.emit);
  return (
    <Button
      grow
      label={label}
      aria-label={`${label}: ${clubName}`}
      busy={busy}
      disabled={disabled || !isOnline}
      onPress={move}
    />
  );
}

function LeaveButton({ club: { clubId, clubName } }: Props) {
  const { t } = useTranslation();
  const leave = useLeaveClub();
  const label = t('accounts.clubs.leave');
  const question = {
    title: t('accounts.clubs.leaveQuestion', { club: clubName }),
    message: t('accounts.clubs.leaveEffect'),
    confirmLabel: label,
    danger: true,
  };
  return (
    <Button
      grow
      variant="secondary"
      label={label}
      aria-label={`${label}: ${clubName}`}
      busy={leave.busy}
      disabled={leave.blocked}
      onPress={async () => (await confirm(question)) && leave.attempt({ clubId })}
    />
  );
}
