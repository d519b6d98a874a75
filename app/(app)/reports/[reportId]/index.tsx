export { ReportScreen as default } from '@/reports/detail/report-screen';
