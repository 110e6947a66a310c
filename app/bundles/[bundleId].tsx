export { BundleScreen as default } from '@/screens/lists/BundleScreen';
