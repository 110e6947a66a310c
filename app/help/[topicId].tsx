export { HelpTopicScreen as default } from '@/screens/help/HelpTopicScreen';
