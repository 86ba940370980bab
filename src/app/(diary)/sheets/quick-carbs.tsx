export { QuickCarbsSheet as default } from '@/features/quick-carbs/QuickCarbsSheet';
