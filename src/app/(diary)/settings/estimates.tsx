export { EstimatesScreen as default } from '@/features/settings/EstimatesScreen';
