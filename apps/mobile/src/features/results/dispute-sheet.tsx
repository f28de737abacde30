import { DisputeReason } from '@clubmatch/contract/results';
import { REASON_LENGTH } from '@clubmatch/domain/results';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { FormText, useSchemaForm } from '@/ui/form';
import { FormSubmit } from '@/ui/form-sheet';
import { Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useDispute } from './queries';

const usualReasons = ['wrongScore', 'wrongWinner', 'notPlayed'] as const;

type Props = { matchId: string; reportId: string; open: boolean; onClose: () => void };

/** It stays mounted while closed, so that a reason survives a stray tap beside the sheet. */
export function DisputeSheet({ matchId, reportId, open, onClose }: Props) {
  const { t } = useTranslation();
  const dispute = useDispute();
  const form = useSchemaForm(DisputeReason, { reason: '' });
  const send = form.submit(({ reason }) =>
    dispute.run({ id: matchId, reportId, reason }).then(onClose),
  );
  const enterOwnScore = () => {
    onClose();
    router.push(`/match/${matchId}/report`);
  };

  return (
    <Sheet
      title={t('results.disputeTitle')}
      open={open}
      onClose={onClose}
      footer={
        <>
          <FormSubmit
            form={form}
            action={dispute}
            submitLabel={t('results.sendDispute')}
            onSubmit={send}
          />
          <Button variant="plain" label={t('results.ownScoreInstead')} onPress={enterOwnScore} />
        </>
      }
    >
      <Text color="muted">{t('results.disputeHint')}</Text>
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
