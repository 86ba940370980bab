export { GlucoseScreen as default } from '@/features/glucose/day/GlucoseScreen';
