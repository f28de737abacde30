import Monitor from 'lucide-react-native/icons/monitor';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import type { Output } from '@/client/routes';
import { useFormat } from '@/i18n/format';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { RowGroup } from '@/ui/card';
import { Chip } from '@/ui/chip';
import { confirm } from '@/ui/confirm';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { useEndOtherSignIns, useEndSignIn } from './queries';

export function SignIns({ signIns }: Pick<Output<'accounts.get'>, 'signIns'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const endOne = useEndSignIn();
  const endOthers = useEndOtherSignIns();
  const signOut = t('members.signOut');
  const ask = (title: string) =>
    confirm({ title, message: t('accounts.signIns.effect'), confirmLabel: signOut, danger: true });

  return (
    <Section title={t('accounts.signIns.title')}>
      <RowGroup>
        {signIns.map(({ id, browser, isThis, since, usedAt }) => {
          const name =
            browser === null ? t('accounts.signIns.app') : browser || t('accounts.signIns.browser');
          const end = async () =>
            (await ask(t('accounts.signIns.endOne', { name }))) && endOne.attempt({ id });
          return (
            <ListRow
              key={id}
              icon={browser === null ? Smartphone : Monitor}
              title={name}
              subtitle={
                isThis
                  ? t('accounts.signIns.since', { when: format.date(since) })
                  : t('accounts.signIns.used', { when: format.recent(usedAt) })
              }
              trailing={
                isThis ? (
                  <Badge tone="good" label={t('accounts.signIns.here')} />
                ) : (
                  <Chip
                    label={signOut}
                    aria-label={`${signOut}: ${name}`}
                    disabled={endOne.blocked || endOne.busy}
                    onPress={end}
                  />
                )
              }
            />
          );
        })}
      </RowGroup>
      {signIns.length > 2 && (
        <Button
          variant="secondary"
          label={t('accounts.signIns.endOthers')}
          busy={endOthers.busy}
          disabled={endOthers.blocked}
          onPress={async () =>
            (await ask(t('accounts.signIns.endOthersQuestion'))) && endOthers.attempt(undefined)
          }
        />
      )}
    </Section>
  );
}
