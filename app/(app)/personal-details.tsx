export { PersonalDetailsScreen as default } from '@/profile/personal-details-screen';
