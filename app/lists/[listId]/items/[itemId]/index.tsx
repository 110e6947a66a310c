export { QuickLookScreen as default } from '@/screens/quickLook/QuickLookScreen';
