import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/ui/button';
import { ClubmatePicker } from './clubmate-picker';

/** Leads to the page of any clubmate, by name. */
export function SearchButton() {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon={Search} label={t('clubmates.find')} onPress={() => setOpen(true)} />
      {open && (
        <ClubmatePicker
          title={t('clubmates.title')}
          onClose={() => setOpen(false)}
          onChoose={({ id }) => {
            setOpen(false);
            router.push(`/member/${id}`);
          }}
        />
      )}
    </>
  );
}
