import type { Entry } from '@clubmatch/contract/members';
import Copy from 'lucide-react-native/icons/copy';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Output } from '@/client/routes';
import { useFormat } from '@/i18n/format';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import { copy } from '../clubs/copy';
import { useHandOverCode } from './queries';

/** For somebody who has yet to be confirmed. The server keeps only a hash, so a code is shown once. */
export function ClaimCodeCard({ entry: { federationNo, needsCode, claim } }: { entry: Entry }) {
  const { t } = useTranslation();
  const format = useFormat();
  const handOver = useHandOverCode();
  const [issued, setIssued] = useState<Output<'accounts.handOverCode'>>();
  const why = claim ? 'settles' : needsCode ? 'needed' : 'notNeeded';

  if (issued) {
    return (
      <Card brand gap="md">
        <Text role="status" selectable variant="display" color="primary" center>
          {issued.code}
        </Text>
        <Text color="muted" center>
          {t('members.code.validUntil', { when: format.moment(issued.expiresAt) })}
        </Text>
        <Button icon={Copy} label={t('members.code.copy')} onPress={() => copy(issued.code)} />
      </Card>
    );
  }
  return (
    <Card gap="md">
      <Text>{t(`members.code.${why}`)}</Text>
      <Button
        icon={KeyRound}
        variant={needsCode && !claim ? 'primary' : 'secondary'}
        label={t('members.code.make')}
        busy={handOver.busy}
        disabled={handOver.blocked}
        onPress={() => handOver.attempt({ federationNo }, setIssued)}
      />
    </Card>
  );
}
