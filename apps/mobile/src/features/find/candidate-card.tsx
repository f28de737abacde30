import type { Candidate } from '@clubmatch/contract/find';
import { isNew } from '@clubmatch/domain/ratings';
import { tierOf } from '@clubmatch/domain/tiers';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Avatar } from '@/ui/avatar';
import { Badge } from '@/ui/badge';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { CourtBadge } from '../courts/court-badge';

export function LevelBadge({ difference }: { difference: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (difference === 0) return <Badge tone="accent" label={t('find.sameLevel')} />;
  return <Badge label={t('find.level', { difference: format.signed(difference, 1) })} />;
}

export function CandidateCard({
  candidate,
  onPress,
}: {
  candidate: Candidate;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const { member, rating, matchesPlayed, windows, moreWindows } = candidate;
  const standing = [
    t(`tier.${tierOf(rating)}`),
    format.number(rating),
    isNew(matchesPlayed) && t('find.new'),
  ];
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <Avatar person={member} />
        <Column gap="none" grow>
          <Text variant="heading">{format.name(member)}</Text>
          <Text variant="caption">{standing.filter(Boolean).join(' · ')}</Text>
        </Column>
        <LevelBadge difference={candidate.levelDifference} />
      </Row>
      {windows.map(({ start, end, freeCourts }) => (
        <Row key={start} wrap justify="space-between">
          <Row>
            <Text variant="label">{format.day(start)}</Text>
            <Text>{format.range(start, end)}</Text>
          </Row>
          <CourtBadge free={freeCourts} />
        </Row>
      ))}
      {moreWindows > 0 && <Text variant="caption">{t('find.more', { count: moreWindows })}</Text>}
    </Card>
  );
}
