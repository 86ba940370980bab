export { OverrideSheet as default } from '@/features/review/OverrideSheet';
