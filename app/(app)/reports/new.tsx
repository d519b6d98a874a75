export { AddReportScreen as default } from '@/reports/add/add-report-screen';
