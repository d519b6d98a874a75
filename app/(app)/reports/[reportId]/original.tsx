export { PageViewerScreen as default } from '@/reports/pages/page-viewer-screen';
