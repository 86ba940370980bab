export { ItemSheet as default } from '@/features/review/ItemSheet';
