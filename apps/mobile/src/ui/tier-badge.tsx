import type { Tier } from '@clubmatch/domain/tiers';
import { useTranslation } from 'react-i18next';
import { Badge } from './badge';

const fills = {
  rookie: 'purple',
  challenger: 'blue',
  regular: 'green',
  ace: 'peach',
  legend: 'yellow',
} as const;

export function TierBadge({ tier }: { tier: Tier }) {
  const { t } = useTranslation();
  return <Badge label={t(`tier.${tier}`)} pastel={fills[tier]} />;
}
