export { PrivacyScreen as default } from '@/legal/privacy-screen';
