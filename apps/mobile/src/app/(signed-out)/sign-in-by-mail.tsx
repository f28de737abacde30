export { MailSignInScreen as default } from '@/features/accounts/mail-sign-in-screens';
