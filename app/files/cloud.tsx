export { CloudSaveScreen as default } from '@/screens/cloud/CloudSaveScreen';
