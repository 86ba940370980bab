export { DisclaimerReviewScreen as default } from '@/features/settings/DisclaimerReviewScreen';
