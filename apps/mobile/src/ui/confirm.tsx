import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { createStore, useStore } from '@/client/store';
import { Button } from './button';
import { Column } from './layout';
import { ModalSurface } from './modal-surface';
import { Text } from './text';
import { space } from './theme';

type Question = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
};

const asked = createStore<(Question & { answer: (yes: boolean) => void }) | null>(null);

/** Asks before something that cannot be undone. */
export function confirm(question: Question): Promise<boolean> {
  asked.get()?.answer(false);
  return new Promise((resolve) => {
    asked.set({
      ...question,
      answer(yes) {
        asked.set(null);
        resolve(yes);
      },
    });
  });
}

export function ConfirmDialog() {
  const { t } = useTranslation();
  const question = useStore(asked);
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel, danger, answer } = question;
  return (
    <ModalSurface centered label={title} onClose={() => answer(false)}>
      <ScrollView contentContainerStyle={{ padding: space.xl, gap: space.xl }}>
        <Column gap="sm">
          <Text role="heading" aria-level={2} variant="title">
            {title}
          </Text>
          {message ? <Text color="muted">{message}</Text> : null}
        </Column>
        <Column gap="sm">
          <Button
            label={confirmLabel}
            variant={danger ? 'danger' : 'primary'}
            onPress={() => answer(true)}
          />
          <Button
            label={cancelLabel ?? t('app.cancel')}
            variant="secondary"
            onPress={() => answer(false)}
          />
        </Column>
      </ScrollView>
    </ModalSurface>
  );
}
