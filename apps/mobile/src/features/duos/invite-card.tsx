import type { DuoInvite } from '@clubmatch/contract/duos';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Button, ButtonRow } from '@/ui/button';
import { Card } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { FaceLinks } from '@/ui/faces';
import { ListRow } from '@/ui/list-row';
import { OfflineNote } from '@/ui/offline-banner';
import { toast } from '@/ui/toast';
import { useAnswerInvite } from './queries';

export function InviteCard({
  invite: { id, sport, incoming, other, expiresAt, actions },
}: {
  invite: DuoInvite;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const how = actions.includes('decline') ? 'decline' : 'withdraw';
  const [accept, close] = [useAnswerInvite('accept'), useAnswerInvite(how)];
  const disabled = accept.blocked || accept.busy || close.busy;
  const name = format.name(other);

  async function askToClose() {
    if (
      await confirm({
        title: t(`duos.${how}Title`),
        confirmLabel: t(`challenges.${how}`),
        danger: true,
      })
    )
      await close.attempt({ id });
  }

  return (
    <Card>
      <ListRow
        prominent
        leading={<FaceLinks players={[other]} />}
        title={incoming ? t('duos.invitesYou', { name }) : format.name(other)}
        subtitle={t('duos.until', { sport: t(`sport.${sport}`), date: format.dayMonth(expiresAt) })}
      />
      <OfflineNote action={accept} />
      <ButtonRow>
        {actions.includes(how) && (
          <Button
            grow
            variant={incoming ? 'secondary' : 'plain'}
            label={t(`challenges.${how}`)}
            disabled={disabled}
            onPress={askToClose}
          />
        )}
        {actions.includes('accept') && (
          <Button
            grow
            label={t('duos.accept')}
            disabled={disabled}
            onPress={() => accept.attempt({ id }, () => toast(t('duos.formed', { name })))}
          />
        )}
      </ButtonRow>
    </Card>
  );
}
