export { EditEveningScreen as default } from '@/features/evenings/plan-screens';
