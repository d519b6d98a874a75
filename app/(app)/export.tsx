export { ExportScreen as default } from '@/profile/export-screen';
