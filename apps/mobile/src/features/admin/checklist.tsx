import type { BookingPlace } from '@clubmatch/contract/courts';
import { router } from 'expo-router';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Output } from '@/client/routes';
import { Badge } from '@/ui/badge';
import { RowGroup } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { Sheet } from '@/ui/sheet';
import { BookingPlaceSheet } from '../courts/booking-place-sheet';
import { ByNameChoice } from '../invitations/by-name-choice';
import { useMailing } from '../invitations/queries';

/** The way from a club's first admin to members who play. It goes once every step is done. */
export function Checklist({ progress }: { progress: Output<'clubs.progress'> }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState<'place' | 'byName'>();
  const mailing = useMailing().data;
  const allowed = mailing?.membersMayInvite ?? null;
  const byName = { name: 'byName', href: '/admin/mailing', done: allowed !== null } as const;
  const mustAsk = !progress.bookedAt && !progress.hasBookings;
  const steps = [
    { name: 'contact', href: '/admin/settings', done: progress.hasContact },
    // The first admin is on the list, and registered, from the start.
    { name: 'members', href: '/admin/import/members', done: progress.listed > 1 },
    { name: 'courts', href: '/admin/courts', done: progress.courts > 0 },
    { name: mustAsk ? 'place' : 'bookings', href: '/admin/bookings', done: progress.hasBookings },
    { name: 'invite', href: '/admin/invite', done: progress.registered > 1 },
    ...(mailing?.canMail ? [byName] : []),
  ] as const;
  const close = () => setAsking(undefined);
  function goOnFrom(place: BookingPlace) {
    close();
    if (place === 'elsewhere') router.push('/admin/bookings');
  }
  const finished = steps.filter(({ done }) => done).length;
  if (finished === steps.length) return null;

  return (
    <Section
      title={t('admin.checklist')}
      aside={t('admin.stepsDone', { finished, total: steps.length })}
    >
      <RowGroup>
        {steps.map(({ name, href, done }) => (
          <ListRow
            key={name}
            leading={
              <Icon
                glyph={done ? CircleCheck : Circle}
                size={24}
                color={done ? 'primary' : 'muted'}
              />
            }
            title={t(`admin.steps.${name}.title`)}
            subtitle={done ? undefined : t(`admin.steps.${name}.hint`)}
            trailing={done ? <Badge tone="good" label={t('app.done')} /> : undefined}
            onPress={() =>
              name === 'place' || name === 'byName' ? setAsking(name) : router.push(href)
            }
          />
        ))}
      </RowGroup>
      {asking === 'place' && (
        <BookingPlaceSheet value={null} onAnswered={goOnFrom} onClose={close} />
      )}
      {asking === 'byName' && (
        <Sheet title={t('invitations.byName.setting')} onClose={close}>
          <ByNameChoice allowed={allowed} onChosen={close} />
        </Sheet>
      )}
    </Section>
  );
}
