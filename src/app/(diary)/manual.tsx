export { ManualScreen as default } from '@/features/manual/ManualScreen';
