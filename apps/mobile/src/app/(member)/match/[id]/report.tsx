export { ReportScreen as default } from '@/features/results/report-screen';
