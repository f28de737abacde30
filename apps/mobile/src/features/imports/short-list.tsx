import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Button } from '@/ui/button';
import { RowGroup } from '@/ui/card';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';

const AT_FIRST = 5;

type Props<Item> = {
  title: string;
  /** `count` is the whole, of which the server sent the first `items`. */
  list: { count: number; items: Item[] };
  row: (item: Item, key: number) => ReactNode;
  children?: ReactNode;
};

/** A part of a preview: a few rows, and the rest on request. Nothing when it is empty. */
export function ShortList<Item>({ title, list, row, children }: Props<Item>) {
  const { t } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  if (list.count === 0) return null;
  const shown = open ? list.items : list.items.slice(0, AT_FIRST);
  const hidden = list.count - shown.length;
  return (
    <Section title={title} aside={format.number(list.count)}>
      <RowGroup>
        {children}
        {shown.map(row)}
        {hidden > 0 &&
          (open ? (
            <Text variant="caption">{t('imports.andMore', { amount: format.number(hidden) })}</Text>
          ) : (
            <Button variant="plain" label={t('imports.showMore')} onPress={() => setOpen(true)} />
          ))}
      </RowGroup>
    </Section>
  );
}
