import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { useFormat } from '@/i18n/format';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { OfflineNote } from '@/ui/offline-banner';
import { Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { copy } from '../clubs/copy';
import { useCalendarLink, useRenewLink, useRevokeLink } from './queries';

export function CalendarScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useCalendarLink();
  const [renew, revoke] = [useRenewLink(), useRevokeLink()];
  const [url, setUrl] = useState<string>();

  const make = () => renew.attempt(undefined, (link) => setUrl(link.url));
  const mayEnd = (confirmLabel: string) =>
    confirm({
      title: t('calendar.endTitle'),
      message: t('calendar.endMessage'),
      confirmLabel,
      danger: true,
    });

  async function replace() {
    if (await mayEnd(t('calendar.replace'))) await make();
  }

  async function stop() {
    if (await mayEnd(t('calendar.stop'))) await revoke.attempt(undefined, () => setUrl(undefined));
  }

  return (
    <Screen title={t('calendar.title')} back="/profile">
      <Text color="muted">{t('calendar.intro')}</Text>
      <Loaded query={query}>
        {({ since }) => (
          <>
            {url && <NewLink url={url} />}
            {since && !url && (
              <Card>
                <Text variant="heading">{t('calendar.since', { date: format.date(since) })}</Text>
                <Text color="muted">{t('calendar.shownOnce')}</Text>
              </Card>
            )}
            <OfflineNote action={renew} />
            {!url && (
              <Button
                variant={since ? 'secondary' : 'primary'}
                label={t(since ? 'calendar.replace' : 'calendar.make')}
                busy={renew.busy}
                disabled={renew.blocked}
                onPress={since ? replace : make}
              />
            )}
            {since && (
              <Button
                variant="danger"
                label={t('calendar.stop')}
                busy={revoke.busy}
                disabled={revoke.blocked}
                onPress={stop}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function NewLink({ url }: { url: string }) {
  const { t } = useTranslation();
  const webcal = url.replace(/^https?/, 'webcal');
  const google = `https://calendar.google.com/calendar/render?cid=${encodeURIComponent(webcal)}`;
  const open = (address: string) =>
    Linking.openURL(address).catch(() => toast(t('calendar.notOpened'), 'danger'));
  // Android has no app of its own that opens such an address.
  const opensWebcal = Platform.OS !== 'android';
  return (
    <Card gap="md">
      <Text variant="heading">{t('calendar.ready')}</Text>
      {opensWebcal && <Button label={t('calendar.open')} onPress={() => open(webcal)} />}
      <Button
        variant={opensWebcal ? 'secondary' : 'primary'}
        label={t('calendar.google')}
        onPress={() => open(google)}
      />
      <Button
        variant="secondary"
        icon={Copy}
        label={t('calendar.copy')}
        onPress={() => copy(url)}
      />
      <Text selectable variant="caption">
        {url}
      </Text>
      <Text variant="caption">{t('calendar.private')}</Text>
    </Card>
  );
}
