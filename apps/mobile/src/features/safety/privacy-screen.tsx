import { JUNIOR_UNDER } from '@clubmatch/domain/joining';
import { KEPT_DAYS } from '@clubmatch/domain/privacy';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';
import { Card, RowGroup } from '@/ui/card';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { ClubContact } from '../clubs/contact';
import { Passage } from './passage';

const stored = [
  'list',
  'account',
  'profile',
  'play',
  'groups',
  'evenings',
  'messages',
  'notices',
  'invitations',
  'fingerprints',
  'signIns',
  'reports',
  'log',
  'bookings',
  'interest',
  'backups',
] as const;
const readers = ['clubmates', 'admins', 'operator', 'services', 'device'] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('safety.privacy.title')}>
      <Card brand>
        <Text variant="title">{t('safety.privacy.motto')}</Text>
        <Text color="muted">{t('safety.privacy.intro')}</Text>
      </Card>
      <Section title={t('safety.privacy.what')}>
        <RowGroup>
          {stored.map((kind) => (
            <Passage
              key={kind}
              title={t(`safety.privacy.stored.${kind}.title`)}
              note={t(`safety.privacy.stored.${kind}.kept`, KEPT_DAYS)}
            >
              {t(`safety.privacy.stored.${kind}.text`)}
            </Passage>
          ))}
        </RowGroup>
      </Section>
      <Section title={t('safety.privacy.who')}>
        <RowGroup>
          {readers.map((reader) => (
            <Passage key={reader} title={t(`safety.privacy.readers.${reader}.title`)}>
              {t(`safety.privacy.readers.${reader}.text`, { age: JUNIOR_UNDER })}
            </Passage>
          ))}
        </RowGroup>
      </Section>
      <RowGroup>
        <Passage title={t('safety.privacy.rights')}>{t('safety.privacy.rightsText')}</Passage>
      </RowGroup>
      <Button
        role="link"
        variant="plain"
        label={t('accounts.deletion.title')}
        onPress={() => router.push('/delete-account')}
      />
      <ClubContact />
    </Screen>
  );
}
