import { JUNIOR_UNDER } from '@clubmatch/domain/joining';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Scale from 'lucide-react-native/icons/scale';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { Card, RowGroup } from '@/ui/card';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { ClubContact } from '../clubs/contact';
import { Passage } from './passage';

const rules = [
  ['respect', HeartHandshake],
  ['yourself', BadgeCheck],
  ['turnUp', CalendarCheck],
  ['fair', Scale],
  ['purpose', MessageCircle],
  ['juniors', Users],
] as const;

export function HouseRulesScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('safety.rules.title')}>
      <Card brand>
        <Text variant="title">{t('safety.rules.motto')}</Text>
      </Card>
      <RowGroup>
        {rules.map(([rule, glyph]) => (
          <Passage key={rule} icon={glyph} title={t(`safety.rules.each.${rule}.title`)}>
            {t(`safety.rules.each.${rule}.text`, { age: JUNIOR_UNDER })}
          </Passage>
        ))}
      </RowGroup>
      <RowGroup>
        <Passage title={t('safety.rules.broken')}>{t('safety.rules.brokenText')}</Passage>
      </RowGroup>
      <ClubContact />
    </Screen>
  );
}
