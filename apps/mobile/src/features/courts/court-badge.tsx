import type { MatchCourt } from '@clubmatch/contract/courts';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { match } from 'ts-pattern';
import { Badge } from '@/ui/badge';

/** The badge's words, for a label that a screen reader speaks. */
export function describeFreeCourts(t: TFunction, free: number | null): string {
  if (free === null) return t('courts.unknown');
  return free === 0 ? t('courts.noneFree') : t('courts.free', { count: free });
}

export function CourtBadge({ free }: { free: number | null }) {
  const { t } = useTranslation();
  const tone = free === null ? 'neutral' : free === 0 ? 'caution' : 'good';
  return <Badge label={describeFreeCourts(t, free)} tone={tone} />;
}

export function MatchCourtStatus({ court }: { court: MatchCourt }) {
  const { t } = useTranslation();
  return match(court.state)
    .with('booked', () => <Badge label={t('courts.booked', { court: court.name })} tone="good" />)
    .with('none', () => <CourtBadge free={0} />)
    .with('held', 'unknown', () => <Badge label={t('courts.notReserved')} tone="caution" />)
    .exhaustive();
}
