import type { ClubmatePage } from '@clubmatch/contract/members';
import { formatsOf } from '@clubmatch/domain/sports';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Button } from '@/ui/button';
import { RowGroup } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { Sheet } from '@/ui/sheet';
import { openCompose } from '../challenges/open-compose';
import { InviteButton } from '../duos/invite-button';

/** Every way to play with or against a clubmate, in each sport that the two share. */
export function PlayButton({ page: { member, sports, canName } }: { page: ClubmatePage }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const name = format.name(member);
  const leaveFor = (go: () => void) => () => {
    setOpen(false);
    go();
  };
  const offered = sports.filter(
    (shared) =>
      canName ||
      shared.canFormDuo ||
      shared.rivalDuo ||
      formatsOf(shared.sport).includes('singles'),
  );
  if (offered.length === 0) return null;

  return (
    <>
      <Button grow label={t('clubmates.play')} onPress={() => setOpen(true)} />
      <Sheet title={t('clubmates.playWith', { name })} open={open} onClose={() => setOpen(false)}>
        {offered.map(({ sport, rivalDuo, canFormDuo }) => (
          <Section key={sport} title={t(`sport.${sport}`)}>
            <RowGroup>
              {formatsOf(sport).includes('singles') && (
                <ListRow
                  title={t('clubmates.challengeSingles')}
                  onPress={leaveFor(() =>
                    openCompose({ sport, format: 'singles', opponent: member.id }),
                  )}
                />
              )}
              {canName && (
                <ListRow
                  title={t('clubmates.newDoubles')}
                  onPress={leaveFor(() =>
                    router.push(`/game/new?sport=${sport}&format=doubles&with=${member.id}`),
                  )}
                />
              )}
              {rivalDuo && (
                <ListRow
                  title={t('clubmates.challengeDuo')}
                  subtitle={format.list([member, rivalDuo.partner].map(format.name))}
                  onPress={leaveFor(() =>
                    openCompose({ sport, format: 'doubles', opponent: rivalDuo.id }),
                  )}
                />
              )}
              {canFormDuo && (
                <ListRow
                  title={t('clubmates.formDuo')}
                  trailing={<InviteButton sport={sport} person={member} />}
                />
              )}
            </RowGroup>
          </Section>
        ))}
      </Sheet>
    </>
  );
}
