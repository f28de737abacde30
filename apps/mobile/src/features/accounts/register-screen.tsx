import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { match } from 'ts-pattern';
import { Button } from '@/ui/button';
import { Card, RowGroup } from '@/ui/card';
import { ChipChoice } from '@/ui/chip';
import { FormFailure, FormValue } from '@/ui/form';
import { Column } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { Checkbox } from '@/ui/toggles';
import { writeTo } from '../clubs/write-to';
import { PageLinks } from '../safety/page-links';
import { ClaimCodeField } from './code-fields';
import { EmailField, FederationNoField, NewPasswordField, OwnerField } from './fields';
import { useRegistration } from './registration';
import { typedEmail } from './typed-email';

type Registration = ReturnType<typeof useRegistration>;

export function RegisterScreen() {
  const { t } = useTranslation();
  const { number = '' } = useLocalSearchParams<{ number?: string }>();
  const registration = useRegistration(number);
  const { form, canMail, clubs, clubId, chooseClub, takenEmail, submit } = registration;
  const password = {
    form,
    name: 'password',
    label: t('accounts.password'),
    returnKeyType: 'go',
    onSubmitEditing: submit,
  } as const;
  const toSignIn = () => {
    typedEmail.set(form.getValues('email'));
    router.push('/sign-in');
  };

  return (
    <Screen
      title={t('accounts.register.title')}
      back="/welcome"
      footer={
        <>
          <FormFailure form={form} />
          <Button
            label={t('accounts.register.submit')}
            busy={form.busy}
            disabled={clubs && !clubId}
            onPress={submit}
          />
        </>
      }
    >
      <Text color="muted">{t('accounts.register.intro')}</Text>
      <FederationNoField
        form={form}
        name="federationNo"
        hint={t('accounts.register.numberHint')}
        next="email"
      />
      {clubs && (
        <Card>
          <Text role="status">{t('accounts.register.severalClubs')}</Text>
          <ChipChoice
            label={t('accounts.register.club')}
            options={clubs.map(({ id, name, city }) => ({ value: id, label: `${name}, ${city}` }))}
            value={clubId}
            onChange={chooseClub}
          />
        </Card>
      )}
      <NextStep {...registration} />
      <EmailField form={form} name="email" next="password" />
      {takenEmail ? (
        <OwnerField {...password} account={{ email: takenEmail }} />
      ) : (
        <NewPasswordField {...password} optional={canMail} />
      )}
      <FormValue form={form} name="acceptsRules">
        {({ error, ...field }) => (
          <RowGroup>
            <Column gap="none">
              <Checkbox label={t('accounts.register.acceptRules')} {...field} />
              {error ? (
                <Text role="alert" variant="tag" color="danger">
                  {t('accounts.register.rulesNeeded')}
                </Text>
              ) : null}
            </Column>
            <PageLinks />
          </RowGroup>
        )}
      </FormValue>
      <Button variant="plain" label={t('accounts.register.haveAccount')} onPress={toSignIn} />
    </Screen>
  );
}

/** What the member can do about the server's answer on their number. */
function NextStep({ form, verdict, mailAgain, submit }: Registration) {
  const { t } = useTranslation();
  return match(verdict)
    .with({ status: 'not_found' }, () => (
      <Card>
        <Text>{t('accounts.register.notFoundHint')}</Text>
        <Button
          role="link"
          variant="secondary"
          label={t('clubs.interest.title')}
          onPress={() => router.push('/interest')}
        />
      </Card>
    ))
    .with({ status: 'registered' }, ({ clubName, contactEmail }) => (
      <Card>
        <Text>{t('accounts.register.registeredHint', { club: clubName })}</Text>
        {contactEmail ? (
          <Button
            role="link"
            variant="secondary"
            label={contactEmail}
            onPress={() => writeTo(contactEmail)}
          />
        ) : null}
      </Card>
    ))
    .with({ status: 'needs_code' }, ({ byMail, contested }) => (
      <Card>
        {contested && <Text>{t('accounts.register.contested')}</Text>}
        <ClaimCodeField
          form={form}
          name="code"
          onSubmitEditing={submit}
          byMail={byMail}
          mailAgain={mailAgain}
        />
      </Card>
    ))
    .otherwise(() => null);
}
