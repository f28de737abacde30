import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addToCalendar } from '@/platform/calendar';
import { RowGroup } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { OfflineNote } from '@/ui/offline-banner';
import { Sheet } from '@/ui/sheet';
import { toast } from '@/ui/toast';
import { useCalendarEvent } from './queries';

export function CalendarRow() {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={CalendarSync}
      title={t('calendar.title')}
      onPress={() => router.push('/calendar')}
    />
  );
}

export function AddToCalendar({ matchId }: { matchId: string }) {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const event = useCalendarEvent();

  // The sheet stays open, since iOS cannot show the calendar's form over one that is closing.
  const addOne = () =>
    event.attempt({ id: matchId }, (match) =>
      addToCalendar(match).then(
        () => setChoosing(false),
        () => toast(t('calendar.notAdded'), 'danger'),
      ),
    );

  function addAll() {
    setChoosing(false);
    router.push('/calendar');
  }

  return (
    <>
      <RowGroup>
        <ListRow icon={CalendarPlus} title={t('calendar.add')} onPress={() => setChoosing(true)} />
      </RowGroup>
      <Sheet title={t('calendar.add')} open={choosing} onClose={() => setChoosing(false)}>
        <OfflineNote action={event} />
        <RowGroup>
          <ListRow
            icon={CalendarPlus}
            title={t('calendar.one')}
            subtitle={t('calendar.oneHint')}
            disabled={event.blocked || event.busy}
            onPress={addOne}
          />
          <ListRow
            icon={CalendarSync}
            title={t('calendar.all')}
            subtitle={t('calendar.allHint')}
            onPress={addAll}
          />
        </RowGroup>
      </Sheet>
    </>
  );
}
