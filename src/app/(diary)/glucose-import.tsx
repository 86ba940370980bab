export { ImportScreen as default } from '@/features/glucose-import/ImportScreen';
