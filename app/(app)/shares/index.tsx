export { SharesScreen as default } from '@/shares/shares-screen';
