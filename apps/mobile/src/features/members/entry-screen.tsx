import type { Entry } from '@clubmatch/contract/members';
import { LIST_RATINGS } from '@clubmatch/domain/known-levels';
import { useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Avatar } from '@/ui/avatar';
import { Card, RowGroup } from '@/ui/card';
import { Chip } from '@/ui/chip';
import { Column, Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { ConsentCard } from '../safety/consent-card';
import { ClaimCodeCard } from './claim-code-card';
import { ConfirmCard } from './confirm-card';
import { EntryBadges, personOf } from './entry';
import { EntryActions } from './entry-actions';
import { EntrySheet } from './entry-sheet';
import { useEntry } from './queries';

export function EntryScreen() {
  const { t } = useTranslation();
  const { federationNo } = useLocalSearchParams<{ federationNo: string }>();
  const query = useEntry(federationNo);
  const [editing, setEditing] = useState(false);

  return (
    <Screen
      title={t('members.entry.title')}
      back="/admin/members"
      action={
        query.data && <Chip icon={Pencil} label={t('app.edit')} onPress={() => setEditing(true)} />
      }
      onRefresh={query.refresh}
    >
      <Loaded query={query}>
        {(entry) => (
          <>
            <Card>
              <Row gap="md">
                <Avatar person={personOf(entry)} size={56} />
                <Column gap="xs" grow>
                  <Text variant="heading">{entry.fullName}</Text>
                  <EntryBadges entry={entry} />
                </Column>
              </Row>
            </Card>
            {entry.claim?.confirmed === false && (
              <ConfirmCard fullName={entry.fullName} claim={entry.claim} />
            )}
            {entry.claim?.confirmed && !entry.claim.withCode && (
              <Text variant="caption">{t('members.entry.withoutCode')}</Text>
            )}
            {entry.active && !entry.suspended && !entry.claim?.confirmed && (
              <ClaimCodeCard entry={entry} />
            )}
            {entry.claim?.consent && (
              <ConsentCard
                memberId={entry.claim.person.id}
                name={entry.fullName}
                consent={entry.claim.consent}
              />
            )}
            <Facts entry={entry} />
            <EntryActions entry={entry} />
            {editing && <EntrySheet entry={entry} onClose={() => setEditing(false)} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function Facts({ entry }: { entry: Entry }) {
  const { federationNo, email, birthDate, lastDay, gender, ratings, claim } = entry;
  const { t } = useTranslation();
  const format = useFormat();
  const fact = (label: string, value: string | null | undefined) =>
    value ? (
      <Column key={label} gap="none">
        <Text variant="caption">{label}</Text>
        <Text selectable>{value}</Text>
      </Column>
    ) : null;
  return (
    <RowGroup>
      {fact(t('members.federationNo'), federationNo)}
      {fact(t('accounts.email'), email)}
      {fact(t('members.entry.birthDate'), birthDate && format.date(birthDate))}
      {fact(t('members.entry.lastDay'), lastDay && format.date(lastDay))}
      {fact(t('imports.field.gender'), gender && t(`members.genders.${gender}`))}
      {LIST_RATINGS.map((field) => {
        const rating = ratings[field];
        return fact(t(`imports.field.${field}`), rating ? format.federationRating(rating) : null);
      })}
      {fact(t('members.entry.nameInApp'), claim?.person.name)}
      {fact(t('members.entry.registeredOn'), claim && format.date(claim.at))}
    </RowGroup>
  );
}
