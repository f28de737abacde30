import { noticeKinds, type NoticeKind } from '@clubmatch/domain/notices';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { useStore } from '@/client/store';
import { push } from '@/platform/push';
import { Button } from '@/ui/button';
import { Card, RowGroup } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { OfflineNote } from '@/ui/offline-banner';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { Switch } from '@/ui/toggles';
import { askPermission, usePermission } from './permission';
import { registrationFailed } from './push-link';
import { useNotificationSettings, useSwitchKind } from './queries';

export function NotificationsScreen() {
  const { t } = useTranslation();
  const settings = useNotificationSettings();
  const switchKind = useSwitchKind();

  async function change(kind: NoticeKind, on: boolean) {
    settings.patch(({ muted }) => ({
      muted: on ? muted.filter((other) => other !== kind) : [...muted, kind],
    }));
    const worked = await switchKind.attempt({ kind, on });
    if (!worked)
      settings.patch(({ muted }) => ({
        muted: on ? [...muted, kind] : muted.filter((other) => other !== kind),
      }));
  }

  return (
    <Screen title={t('notifications.title')} back="/profile" onRefresh={settings.refresh}>
      <ThisDevice />
      <Section title={t('notifications.tellMeAbout')}>
        <OfflineNote action={switchKind} />
        <Loaded query={settings}>
          {({ muted }) => (
            <RowGroup>
              {noticeKinds.map((kind) => (
                <Switch
                  key={kind}
                  label={t(`notifications.kinds.${kind}`)}
                  hint={t(`notifications.hints.${kind}`)}
                  value={!muted.includes(kind)}
                  disabled={switchKind.blocked}
                  onChange={(on) => change(kind, on)}
                />
              ))}
            </RowGroup>
          )}
        </Loaded>
        <Text variant="caption">{t('notifications.footnote')}</Text>
      </Section>
    </Screen>
  );
}

function ThisDevice() {
  const { t } = useTranslation();
  const permission = usePermission();
  const failed = useStore(registrationFailed) && permission === 'granted';
  if (!permission) return null;
  const inBrowser = permission === 'denied' && !push.openSettings;
  const state = failed ? 'failed' : inBrowser ? 'blocked' : permission;
  const on = state === 'granted';
  return (
    <Card gap="md">
      <ListRow
        prominent
        icon={on ? Bell : BellOff}
        title={t(on ? 'notifications.onHere' : 'notifications.offHere')}
        subtitle={t(`notifications.device.${state}`)}
      />
      {state === 'undecided' && (
        <Button label={t('notifications.turnOn')} onPress={askPermission} />
      )}
      {state === 'denied' && (
        <Button label={t('notifications.openSettings')} onPress={() => push.openSettings?.()} />
      )}
    </Card>
  );
}
