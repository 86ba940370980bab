export { ChoiceSheet as default } from '@/features/glucose-import/sheets/ChoiceSheet';
