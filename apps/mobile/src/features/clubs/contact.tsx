import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { useMe, useSession } from '@/client/session';
import { RowGroup } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { writeTo } from './write-to';

export function ContactRow() {
  const { t } = useTranslation();
  const { contactEmail } = useMe().club;
  return (
    <ListRow
      icon={Mail}
      title={t('clubs.contact')}
      subtitle={contactEmail ?? t('clubs.noContact')}
      onPress={contactEmail ? () => writeTo(contactEmail) : undefined}
    />
  );
}

/** Closes a public page. Somebody who is signed out has no club to show. */
export function ClubContact() {
  const session = useSession();
  if (session.status !== 'signedIn') return null;
  return (
    <Section title={session.me.club.name}>
      <RowGroup>
        <ContactRow />
      </RowGroup>
    </Section>
  );
}
