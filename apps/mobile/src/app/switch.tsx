export { SwitchScreen as default } from '@/features/accounts/switch-screen';
