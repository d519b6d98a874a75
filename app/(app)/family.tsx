export { FamilyScreen as default } from '@/family/family-screen';
