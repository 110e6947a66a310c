export { ImportReviewScreen as default } from '@/screens/importReview/ImportReviewScreen';
