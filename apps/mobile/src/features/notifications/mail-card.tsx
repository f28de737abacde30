import type { MailSettings } from '@clubmatch/contract/notifications';
import Mail from 'lucide-react-native/icons/mail';
import MailX from 'lucide-react-native/icons/mail-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { useMailSettings, useProveAddress } from './queries';

export const getsMail = ({ to }: MailSettings) => to === 'own' || to === 'listed';

/** Where the member's mail goes, or why it goes nowhere. */
export function MailCard({ mail }: { mail: MailSettings }) {
  const { t } = useTranslation();
  const prove = useProveAddress();
  const [isSent, setSent] = useState(false);
  const { to, ownAddress: address } = mail;
  const canProve = to !== 'own' && to !== 'unavailable';
  return (
    <Card gap="md">
      <ListRow
        prominent
        icon={getsMail(mail) ? Mail : MailX}
        title={t(getsMail(mail) ? 'notifications.mail.on' : 'notifications.mail.off')}
        subtitle={t(`notifications.mail.to.${to}`, { address })}
      />
      {canProve && isSent && (
        <Banner tone="good" message={t('notifications.mail.sent', { address })} />
      )}
      {canProve && (
        <Button
          variant="secondary"
          label={t(isSent ? 'notifications.mail.sendAgain' : 'notifications.mail.prove')}
          busy={prove.busy}
          disabled={prove.blocked}
          onPress={() => prove.attempt(undefined, () => setSent(true))}
        />
      )}
    </Card>
  );
}

/** For admins, who can ask the operator to set mail up. */
export function NoMailNote() {
  const { t } = useTranslation();
  if (useMailSettings().data?.to !== 'unavailable') return null;
  return <Banner tone="neutral" icon={MailX} message={t('notifications.mail.forAdmins')} />;
}
