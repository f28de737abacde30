export { EveningsScreen as default } from '@/features/evenings/evenings-screen';
