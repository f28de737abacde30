import type { Entry } from '@clubmatch/contract/members';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { Text } from '@/ui/text';
import { useConfirmMember, useRelease } from './queries';

type Props = { fullName: string; claim: NonNullable<Entry['claim']> };

/** For somebody who registered with the number alone, and waits for an admin. */
export function ConfirmCard({ fullName: name, claim: { person } }: Props) {
  const { t } = useTranslation();
  const letIn = useConfirmMember();
  const release = useRelease();
  const question = {
    title: t('members.waiting.refuseQuestion'),
    message: t('members.waiting.refuseEffect', { name }),
    confirmLabel: t('members.waiting.refuse'),
    danger: true,
  };
  return (
    <Card gap="md">
      <Text variant="heading">{t('members.waiting.title', { name })}</Text>
      <Text>{t('members.waiting.check', { name })}</Text>
      <Button
        label={t('members.waiting.confirm')}
        busy={letIn.busy}
        disabled={letIn.blocked}
        onPress={() => letIn.attempt({ id: person.id })}
      />
      <Button
        variant="secondary"
        label={t('members.waiting.refuse')}
        busy={release.busy}
        disabled={release.blocked}
        onPress={async () => (await confirm(question)) && release.attempt({ id: person.id })}
      />
    </Card>
  );
}
