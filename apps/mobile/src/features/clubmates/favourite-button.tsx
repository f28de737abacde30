import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/ui/chip';
import { useSetFavourite } from './queries';

export function FavouriteButton({ id, favourite }: { id: string; favourite: boolean }) {
  const { t } = useTranslation();
  const save = useSetFavourite();
  return (
    <Chip
      icon={Star}
      label={t('clubmates.favourite')}
      selected={favourite}
      disabled={save.blocked || save.busy}
      onPress={() => save.attempt({ id, favourite: !favourite })}
    />
  );
}
