export { SettingsScreen as default } from '@/features/clubs/settings-screen';
