import type { Duo } from '@clubmatch/contract/duos';
import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Button } from '@/ui/button';
import { RowGroup } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { FaceLinks } from '@/ui/faces';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { useDissolve, useDuos } from './queries';

export function OwnDuos() {
  const { t } = useTranslation();
  const format = useFormat();
  const dissolve = useDissolve();
  const duos = useDuos().data?.duos ?? [];

  async function askToDissolve({ id, partner }: Duo) {
    const title = t('duos.dissolveTitle', { name: format.name(partner) });
    if (
      await confirm({
        title,
        message: t('duos.dissolveMessage'),
        confirmLabel: t('duos.dissolve'),
        danger: true,
      })
    )
      await dissolve.attempt({ id });
  }

  return (
    <Section title={t('duos.title')}>
      <RowGroup>
        {duos.map((duo) => (
          <ListRow
            key={duo.id}
            leading={<FaceLinks players={[duo.partner]} />}
            title={format.name(duo.partner)}
            subtitle={t(`sport.${duo.sport}`)}
            trailing={
              <Button
                variant="plain"
                label={t('duos.dissolve')}
                disabled={dissolve.blocked}
                onPress={() => askToDissolve(duo)}
              />
            }
          />
        ))}
        <ListRow
          icon={Users}
          title={t('partners.title')}
          subtitle={t('duos.findPartner')}
          onPress={() => router.push('/partners')}
        />
      </RowGroup>
    </Section>
  );
}
