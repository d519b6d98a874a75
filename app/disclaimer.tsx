export { DisclaimerScreen as default } from '@/legal/disclaimer-screen';
