export { ReadingSheet as default } from '@/features/glucose/reading/ReadingSheet';
