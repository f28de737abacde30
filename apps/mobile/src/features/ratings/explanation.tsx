import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

export function ExplanationButton() {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon={Info} label={t('ratings.explainTitle')} onPress={() => setOpen(true)} />
      <Sheet title={t('ratings.explainTitle')} open={open} onClose={() => setOpen(false)}>
        <Text>{t('ratings.explanation')}</Text>
      </Sheet>
    </>
  );
}
