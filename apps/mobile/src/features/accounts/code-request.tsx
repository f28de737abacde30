import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';

export const codeInput = {
  autoFocus: true,
  autoCapitalize: 'characters',
  autoComplete: 'one-time-code',
  autoCorrect: false,
  returnKeyType: 'go',
} as const;

type Props = { byMail: boolean; mailAgain: (onSent: () => void) => unknown; children: ReactNode };

/** Says, around the field for a claim code, where to get one. */
export function CodeRequest({ byMail, mailAgain, children }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <Text role="status">{t(byMail ? 'accounts.code.byMail' : 'accounts.code.byHand')}</Text>
      {children}
      {byMail && (
        <Button
          variant="plain"
          label={t('accounts.code.again')}
          onPress={() => mailAgain(() => toast(t('accounts.code.sent')))}
        />
      )}
    </>
  );
}
