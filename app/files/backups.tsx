export { BackupsScreen as default } from '@/screens/backups/BackupsScreen';
