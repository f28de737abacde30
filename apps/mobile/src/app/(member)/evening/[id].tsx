export { EveningScreen as default } from '@/features/evenings/evening-screen';
