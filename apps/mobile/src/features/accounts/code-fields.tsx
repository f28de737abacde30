import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';
import { FormText, type FormTextProps } from '@/ui/form';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';

export const codeInput = {
  autoFocus: true,
  autoCapitalize: 'characters',
  autoComplete: 'one-time-code',
  autoCorrect: false,
  returnKeyType: 'go',
} as const;

type Props<In extends FieldValues, Out> = Pick<
  FormTextProps<In, Out>,
  'form' | 'name' | 'onSubmitEditing'
> & { byMail: boolean; mailAgain: (onSent: () => void) => unknown };

/** The field for a claim code, which says where to get one. */
export function ClaimCodeField<In extends FieldValues, Out>({
  byMail,
  mailAgain,
  ...field
}: Props<In, Out>) {
  const { t } = useTranslation();
  return (
    <>
      <Text role="status">{t(byMail ? 'accounts.code.byMail' : 'accounts.code.byHand')}</Text>
      <FormText {...field} {...codeInput} label={t('accounts.code.label')} />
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
