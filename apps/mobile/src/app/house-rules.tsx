export { HouseRulesScreen as default } from '@/features/safety/house-rules-screen';
