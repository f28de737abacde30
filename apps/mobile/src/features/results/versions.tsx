import type { Report, Result } from '@clubmatch/contract/results';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Banner } from '@/ui/banner';
import { Divider } from '@/ui/layout';
import { Text } from '@/ui/text';
import { Scoreboard } from './scoreboard';
import { withTeams } from './viewpoint';
import { useResultWords } from './words';

type Props = { result: Result; under?: (version: Report) => ReactNode };

/** The reported score and, in a dispute, the other side's grounds and version. */
export function Versions({ result: { match, report, counterReport, dispute }, under }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useResultWords();
  const grounds = dispute && words.grounds(dispute);
  return (
    <>
      {grounds && <Banner message={grounds} />}
      {[report, counterReport].map(
        (version) =>
          version && (
            <Fragment key={version.id}>
              {version === counterReport && <Divider />}
              {dispute && (
                <Text variant="tag" color="muted">
                  {t('results.accordingTo', { name: format.name(version.by) })}
                </Text>
              )}
              <Scoreboard match={withTeams(match, version.teams)} score={version.score} />
              {under?.(version)}
            </Fragment>
          ),
      )}
    </>
  );
}
