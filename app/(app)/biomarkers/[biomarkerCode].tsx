export { BiomarkerScreen as default } from '@/trends/biomarker-screen';
