import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { useResult } from './queries';
import { ReportForm } from './report-form';

export function ReportScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const result = useResult(id);
  if (result.data) return <ReportForm result={result.data} />;
  return (
    <Screen title={t('results.report')} back="/agenda">
      <Loaded query={result}>{() => null}</Loaded>
    </Screen>
  );
}
