export { ResultEditorScreen as default } from '@/reports/editor/result-editor-screen';
