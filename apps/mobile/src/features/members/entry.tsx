import type { Entry } from '@clubmatch/contract/members';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Badge, type Tone } from '@/ui/badge';
import { Row } from '@/ui/layout';

export const openEntry = ({ federationNo }: Pick<Entry, 'federationNo'>) =>
  router.push(`/admin/members/${federationNo}`);

export const personOf = ({ fullName, claim }: Entry) => ({
  name: fullName,
  photoId: claim?.person.photoId,
});

const tones = {
  inactive: 'danger',
  suspended: 'danger',
  without_consent: 'caution',
  unregistered: 'neutral',
  unconfirmed: 'caution',
  registered: 'good',
} satisfies Record<string, Tone>;

function statusOf({ active, suspended, claim }: Entry): keyof typeof tones {
  if (!active) return 'inactive';
  if (suspended) return 'suspended';
  if (!claim) return 'unregistered';
  if (!claim.confirmed) return 'unconfirmed';
  if (claim.consent === 'nobody') return 'without_consent';
  return 'registered';
}

export function EntryBadges({ entry }: { entry: Entry }) {
  const { t } = useTranslation();
  const status = statusOf(entry);
  return (
    <Row wrap gap="xs" style={{ flexShrink: 1 }}>
      <Badge tone={tones[status]} label={t(`members.status.${status}`)} />
      {entry.isAdmin && <Badge tone="accent" label={t('members.status.admin')} />}
    </Row>
  );
}
