import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import Mail from 'lucide-react-native/icons/mail';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { refusalOf } from '@/client/failure';
import { useMe } from '@/client/session';
import { saveFile } from '@/platform/files';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Card, RowGroup } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { EmptyState, Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { copy } from './copy';
import { useInvitation, useRenewInvitation } from './queries';

const QR_SIZE = 220;
const LOOPBACK = /^https?:\/\/(localhost|127(\.\d+){3}|0\.0\.0\.0|\[::1\])[:/]/;

export function InviteScreen() {
  const { t } = useTranslation();
  const { club } = useMe();
  const query = useInvitation();
  const message = (url: string) => t('clubs.invite.message', { club: club.name, url });
  const saveQr = (text: string) =>
    saveFile({ name: 'clubmatch-qr.svg', mimeType: 'image/svg+xml', text }).catch(() =>
      toast(t('clubs.invite.notSaved'), 'danger'),
    );

  if (refusalOf(query.error)?.code === 'no_public_url') {
    return (
      <Screen title={t('clubs.invite.title')} back="/admin" onRefresh={query.refresh}>
        <EmptyState
          icon={Unlink}
          title={t('clubs.invite.noLink')}
          message={t('refusals.no_public_url')}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t('clubs.invite.title')} back="/admin">
      <Loaded query={query}>
        {({ url, qrSvg }) => (
          <>
            {LOOPBACK.test(url) && <Banner message={t('clubs.invite.localOnly')} />}
            <RowGroup>
              <ListRow
                icon={Mail}
                title={t('invitations.mailing.title')}
                subtitle={t('invitations.mailing.hint')}
                onPress={() => router.push('/admin/mailing')}
              />
            </RowGroup>
            <Section title={t('clubs.invite.online')}>
              <Card gap="md">
                <Text selectable>{message(url)}</Text>
                <Button
                  icon={Copy}
                  label={t('clubs.invite.copy')}
                  onPress={() => copy(message(url))}
                />
              </Card>
            </Section>
            <Section title={t('clubs.invite.clubhouse')}>
              <Card gap="md">
                <Column gap="xs" align="center">
                  <View accessible role="img" aria-label={t('clubs.invite.qr')}>
                    <SvgXml xml={qrSvg} width={QR_SIZE} height={QR_SIZE} />
                  </View>
                  <Text selectable variant="caption" center>
                    {url}
                  </Text>
                </Column>
                <Button
                  variant="secondary"
                  icon={Download}
                  label={t('clubs.invite.saveQr')}
                  onPress={() => saveQr(qrSvg)}
                />
              </Card>
            </Section>
            <Renewal />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function Renewal() {
  const { t } = useTranslation();
  const renew = useRenewInvitation();
  const label = t('clubs.invite.renew');
  const question = {
    title: t('clubs.invite.renewQuestion'),
    message: t('clubs.invite.renewEffect'),
    confirmLabel: label,
  };
  return (
    <>
      <Text variant="caption">{t('clubs.invite.secret')}</Text>
      <Button
        variant="plain"
        label={label}
        busy={renew.busy}
        disabled={renew.blocked}
        onPress={async () => (await confirm(question)) && renew.attempt(undefined)}
      />
    </>
  );
}
