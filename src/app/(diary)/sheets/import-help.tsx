export { ExportHelpSheet as default } from '@/features/glucose-import/sheets/ExportHelpSheet';
