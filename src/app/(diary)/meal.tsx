export { MealDetailScreen as default } from '@/features/meals/MealDetailScreen';
