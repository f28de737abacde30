export { PrivacyScreen as default } from '@/features/safety/privacy-screen';
