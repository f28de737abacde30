import { JUNIOR_UNDER } from '@clubmatch/domain/joining';
import { consents, type Consent } from '@clubmatch/domain/safety';
import { useTranslation } from 'react-i18next';
import { Card } from '@/ui/card';
import { ChipChoice } from '@/ui/chip';
import { confirm } from '@/ui/confirm';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { useSetConsent } from './queries';

type Props = { memberId: string; name: string; consent: Consent };

/** Where an admin records whom a junior's guardian lets them meet. */
export function ConsentCard({ memberId, name, consent }: Props) {
  const { t } = useTranslation();
  const record = useSetConsent();

  async function change(next: Consent) {
    if (next === consent) return;
    const narrows = consents.indexOf(next) < consents.indexOf(consent);
    const sure = await confirm({
      title: t(`safety.consent.question.${next}`, { name }),
      message: t(narrows ? 'safety.consent.narrowing' : 'safety.consent.widening'),
      confirmLabel: t('safety.consent.record'),
      danger: narrows,
    });
    if (sure) await record.attempt({ id: memberId, consent: next }, () => toast(t('app.saved')));
  }

  return (
    <Card>
      <Text role="heading" aria-level={2} variant="heading">
        {t('safety.consent.title')}
      </Text>
      <Text color="muted">{t('safety.consent.intro', { age: JUNIOR_UNDER })}</Text>
      <ChipChoice
        label={t('safety.consent.title')}
        options={consents.map((value) => ({ value, label: t(`safety.consent.for.${value}`) }))}
        value={consent}
        onChange={(next) => void change(next)}
      />
    </Card>
  );
}
