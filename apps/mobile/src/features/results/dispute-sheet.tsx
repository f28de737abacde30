import { DisputeReason, type Result } from '@clubmatch/contract/results';
import { REASON_LENGTH } from '@clubmatch/domain/results';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { FormText, useSchemaForm } from '@/ui/form';
import { FormSubmit } from '@/ui/form-sheet';
import { Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useDispute } from './queries';
import { useResultWords } from './words';

const usualReasons = ['wrongScore', 'wrongWinner', 'notPlayed'] as const;

type Props = {
  result: Result;
  /** The version on which the member opened it, and the only one that it disputes. */
  reportId: string | undefined;
  onClose: () => void;
};

/** It stays mounted while closed, so that a reason survives a stray tap beside the sheet. */
export function DisputeSheet({ result: { match, report, added }, reportId = '', onClose }: Props) {
  const { t } = useTranslation();
  const words = useResultWords();
  const hasChanged = report?.id !== reportId;
  const dispute = useDispute();
  const form = useSchemaForm(() => DisputeReason, { reason: '' });
  const send = form.submit(({ reason }) =>
    dispute.run({ id: match.id, reportId, reason }).then(onClose),
  );
  const enterOwnScore = () => {
    onClose();
    router.push(`/match/${match.id}/report`);
  };

  return (
    <Sheet
      title={t('results.disputeTitle')}
      open={reportId !== ''}
      onClose={onClose}
      footer={
        hasChanged ? (
          <Button label={t('results.seeChange')} onPress={onClose} />
        ) : (
          <>
            <FormSubmit
              form={form}
              action={dispute}
              submitLabel={t('results.sendDispute')}
              onSubmit={send}
            />
            <Button variant="plain" label={t('results.ownScoreInstead')} onPress={enterOwnScore} />
          </>
        )
      }
    >
      {report && hasChanged && (
        <Banner message={`${t('results.changedMeanwhile')} ${words.claim(match, report)}`} />
      )}
      {report && !hasChanged && <Text variant="label">{words.claim(match, report)}</Text>}
      <Text color="muted">{t(added ? 'results.add.disputeHint' : 'results.disputeHint')}</Text>
      <Row wrap style={{ rowGap: 0 }}>
        {usualReasons.map((key) => {
          const reason = t(`results.reasons.${key}`);
          const fill = () => form.setValue('reason', reason, { shouldValidate: true });
          return <Chip key={key} label={reason} onPress={fill} />;
        })}
      </Row>
      <FormText
        form={form}
        name="reason"
        label={t('results.reason')}
        multiline
        maxLength={REASON_LENGTH}
      />
    </Sheet>
  );
}
