export { WatchSettingsScreen as default } from '@/screens/watch/WatchSettingsScreen';
