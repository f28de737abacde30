export { MailingScreen as default } from '@/features/invitations/mailing-screen';
