export { redirectSystemPath } from '@/lib/files/incomingUrls';
