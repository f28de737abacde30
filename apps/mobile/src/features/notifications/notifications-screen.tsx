import { noticeKinds, type NoticeKind } from '@clubmatch/domain/notices';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { reloadShown } from '@/client/reload';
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
import { SavingSwitch } from '@/ui/toggles';
import { MailCard, getsMail } from './mail-card';
import { askPermission, usePermission } from './permission';
import { registrationFailed } from './push-link';
import { useMailSettings, useNotificationSettings, useSwitchKind, useSwitchMail } from './queries';

export function NotificationsScreen() {
  const { t } = useTranslation();
  const pushes = useNotificationSettings();
  const mails = useMailSettings();
  const switchPush = useSwitchKind();
  const switchMail = useSwitchMail();

  return (
    <Screen title={t('notifications.title')} back="/profile" onRefresh={reloadShown}>
      <Text variant="caption">{t('notifications.footnote')}</Text>
      <OfflineNote action={switchPush} />
      <Section title={t('notifications.channels.push')}>
        <ThisDevice />
        <Loaded query={pushes}>
          {({ muted }) => (
            <KindSwitches
              isOn={(kind) => !muted.includes(kind)}
              show={(kind, on) =>
                pushes.patch((now) => ({ muted: including(now.muted, kind, !on) }))
              }
              save={switchPush}
              hints
            />
          )}
        </Loaded>
      </Section>
      <Section title={t('notifications.channels.mail')}>
        <Loaded query={mails}>
          {(mail) => (
            <>
              <MailCard mail={mail} />
              {getsMail(mail) && (
                <>
                  <KindSwitches
                    isOn={(kind) => mail.kinds.includes(kind)}
                    show={(kind, on) =>
                      mails.patch((now) => ({ ...now, kinds: including(now.kinds, kind, on) }))
                    }
                    save={switchMail}
                    wording={(label) => t('notifications.mail.switch', { kind: label })}
                  />
                  <Text variant="caption">{t('notifications.mail.footnote')}</Text>
                </>
              )}
            </>
          )}
        </Loaded>
      </Section>
    </Screen>
  );
}

const including = (kinds: NoticeKind[], kind: NoticeKind, isIn: boolean) => [
  ...kinds.filter((other) => other !== kind),
  ...(isIn ? [kind] : []),
];

type SwitchesProps = {
  isOn: (kind: NoticeKind) => boolean;
  show: (kind: NoticeKind, on: boolean) => void;
  save: ReturnType<typeof useSwitchKind>;
  hints?: boolean;
  wording?: (label: string) => string;
};

function KindSwitches({ isOn, show, save, hints, wording = (label) => label }: SwitchesProps) {
  const { t } = useTranslation();

  return (
    <RowGroup>
      {noticeKinds.map((kind) => (
        <SavingSwitch
          key={kind}
          label={wording(t(`notifications.kinds.${kind}`))}
          hint={hints ? t(`notifications.hints.${kind}`) : undefined}
          value={isOn(kind)}
          disabled={save.blocked}
          show={(on) => show(kind, on)}
          save={(on) => save.attempt({ kind, on })}
        />
      ))}
    </RowGroup>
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
