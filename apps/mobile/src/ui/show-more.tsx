import { useTranslation } from 'react-i18next';
import type { Paging } from '@/client/query';
import { Button } from './button';

/** Loads the next page of a list, while there is one. */
export function ShowMore({ query }: { query: Partial<Paging> }) {
  const { t } = useTranslation();
  if (!query.hasMore) return null;
  return (
    <Button
      variant="plain"
      label={t('app.showMore')}
      busy={query.isLoadingMore}
      onPress={query.loadMore}
    />
  );
}
