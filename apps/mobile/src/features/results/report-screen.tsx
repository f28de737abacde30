import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PendingScreen } from '@/ui/pending-screen';
import { useResult } from './queries';
import { ReportForm } from './report-form';

export function ReportScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const result = useResult(id);
  if (result.data) return <ReportForm result={result.data} />;
  return <PendingScreen title={t('results.report')} back="/agenda" query={result} />;
}
