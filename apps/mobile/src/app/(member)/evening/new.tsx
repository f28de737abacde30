export { NewEveningScreen as default } from '@/features/evenings/plan-screens';
