export { EditProfileScreen as default } from '@/features/members/edit-profile-screen';
