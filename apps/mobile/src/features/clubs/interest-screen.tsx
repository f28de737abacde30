import { InterestForm } from '@clubmatch/contract/clubs';
import { router } from 'expo-router';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { newId } from '@/client/new-id';
import { Button } from '@/ui/button';
import { FormFailure, FormText, useSchemaForm } from '@/ui/form';
import { useLeaveGuard } from '@/ui/leave-guard';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';
import { Text } from '@/ui/text';
import { useRegisterInterest } from './queries';

export function InterestScreen() {
  const { t } = useTranslation();
  const [id] = useState(newId);
  const [sent, setSent] = useState<typeof InterestForm.infer>();
  const send = useRegisterInterest();
  const form = useSchemaForm(() => InterestForm, { clubName: '', city: '', email: '' });
  useLeaveGuard(form.formState.isDirty && !sent);
  const submit = form.submit(async (values) => {
    await send.run({ id, ...values });
    setSent(values);
  });

  const frame = { title: t('clubs.interest.title'), back: '/welcome' };
  if (sent) {
    return (
      <Screen {...frame}>
        <EmptyState
          icon={PartyPopper}
          title={t('clubs.interest.thanks')}
          message={t('clubs.interest.thanksHint', { club: sent.clubName, email: sent.email })}
          action={{ label: t('app.done'), onPress: () => router.dismissTo('/welcome') }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      {...frame}
      footer={
        <>
          <FormFailure form={form} />
          <Button label={t('clubs.interest.send')} busy={form.busy} onPress={submit} />
        </>
      }
    >
      <Text color="muted">{t('clubs.interest.intro')}</Text>
      <FormText form={form} name="clubName" label={t('clubs.name')} autoCapitalize="words" />
      <FormText form={form} name="city" label={t('clubs.city')} autoCapitalize="words" />
      <FormText
        form={form}
        name="email"
        kind="email"
        label={t('clubs.interest.email')}
        returnKeyType="send"
        onSubmitEditing={submit}
      />
    </Screen>
  );
}
