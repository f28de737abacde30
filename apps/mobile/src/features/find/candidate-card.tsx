import type { Candidate } from '@clubmatch/contract/find';
import { describeGap } from '@clubmatch/domain/level-gaps';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Badge } from '@/ui/badge';
import { Card } from '@/ui/card';
import { FaceLinks, Faces } from '@/ui/faces';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useIsNarrow } from '@/ui/theme';
import { WindowBadge } from '../courts/court-badge';

function LevelBadge({ difference }: { difference: number }) {
  const { t } = useTranslation();
  const gap = describeGap(difference);
  return <Badge tone={gap === 'same' ? 'accent' : 'neutral'} label={t(`find.levelGap.${gap}`)} />;
}

type Props = {
  candidate: Candidate;
  challenged?: boolean;
  onPress?: () => void;
  children?: ReactNode;
};

export function CandidateCard({ candidate, challenged, onPress, children }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const narrow = useIsNarrow();
  const { players, windows, moreWindows } = candidate;
  const notes = [
    challenged && t('find.challenged'),
    moreWindows > 0 && t('find.more', { count: moreWindows }),
  ].filter(Boolean);
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        {onPress ? <Faces players={players} size={44} /> : <FaceLinks players={players} />}
        <Row wrap justify="space-between" style={{ flex: 1, rowGap: 2 }}>
          <Text variant="heading" style={{ flexShrink: 1 }}>
            {format.list(players.map(format.name))}
          </Text>
          <LevelBadge difference={candidate.levelDifference} />
        </Row>
      </Row>
      {windows.map((window) => (
        <Row key={window.start} wrap style={{ rowGap: 2 }}>
          <Text variant="label" style={!narrow && { minWidth: 76 }}>
            {format.day(window.start)}
          </Text>
          <Text variant="label" weight="regular" style={{ flexGrow: 1 }}>
            {format.range(window.start, window.end)}
          </Text>
          <WindowBadge window={window} />
        </Row>
      ))}
      {notes.length > 0 && <Text variant="caption">{notes.join(' · ')}</Text>}
      {children}
    </Card>
  );
}
