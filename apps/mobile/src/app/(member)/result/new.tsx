export { AddResultScreen as default } from '@/features/results/add-screen';
