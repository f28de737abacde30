export { DisputesScreen as default } from '@/features/results/disputes-screen';
