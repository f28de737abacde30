import { ClaimCodeForm } from '@clubmatch/contract/accounts';
import { UNCONFIRMED_DAYS } from '@clubmatch/domain/joining';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '@/client/api';
import { inForeground } from '@/client/live';
import { reloadMe } from '@/client/me';
import { useMe } from '@/client/session';
import { useStore } from '@/client/store';
import { Button } from '@/ui/button';
import { Card, RowGroup } from '@/ui/card';
import { FormText, useSchemaForm } from '@/ui/form';
import { FormSubmit } from '@/ui/form-sheet';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { ContactRow } from '../clubs/contact';
import { SetupScreen } from '../members/setup-screen';
import { PageLinks } from '../safety/page-links';
import { codeInput } from './code-fields';
import { heldInvitation, proofIn } from './invitation';
import { useConfirm, useDemoGuide } from './queries';
import { LeaveSetupButton } from './leave-setup-button';

/** An unconfirmed member has no socket, so the app polls to see whether they have been confirmed. */
const POLL_MS = 5000;

/** All that a member sees until they have a profile and are confirmed. */
export function NewcomerScreen() {
  const { sports, confirmed } = useMe();
  const invitation = useStore(heldInvitation);
  useEffect(() => {
    // If the link is out of date, they stay on the waiting screen, which says what else to do.
    if (!confirmed && invitation) call('accounts.confirm', { invitation }).then(reloadMe, () => {});
  }, [confirmed, invitation]);

  return sports.length > 0 ? <WaitingScreen /> : <SetupScreen action={<LeaveSetupButton />} />;
}

function WaitingScreen() {
  const { t } = useTranslation();
  const { club } = useMe();
  const guide = useDemoGuide();
  const confirm = useConfirm();
  const form = useSchemaForm(() => ClaimCodeForm, { code: '' });
  const submit = form.submit(({ code }) => confirm.run(proofIn(code)).then(reloadMe), {
    wrong_claim_code: 'code',
    wrong_invitation: 'code',
  });
  useEffect(() => {
    const timer = setInterval(() => {
      if (inForeground.get()) reloadMe().catch(() => {});
    }, POLL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <Screen
      title={t('accounts.waiting.title')}
      overline={club.name}
      back={false}
      action={<LeaveSetupButton />}
      footer={
        <FormSubmit
          form={form}
          action={confirm}
          submitLabel={t('accounts.waiting.submit')}
          onSubmit={submit}
        />
      }
    >
      <Card brand>
        <Text variant="heading">{t('accounts.waiting.told')}</Text>
        <Text color="muted">{t('accounts.waiting.why', { days: UNCONFIRMED_DAYS })}</Text>
      </Card>
      <Text>{t('accounts.waiting.faster')}</Text>
      <FormText
        form={form}
        name="code"
        label={t('accounts.waiting.field')}
        {...codeInput}
        autoFocus={false}
        onSubmitEditing={submit}
      />
      {guide && (
        <Button
          variant="secondary"
          label={t('accounts.demo.useInvitation')}
          onPress={() => heldInvitation.set(guide.invitation)}
        />
      )}
      <RowGroup>
        <ContactRow />
      </RowGroup>
      <PageLinks />
    </Screen>
  );
}
