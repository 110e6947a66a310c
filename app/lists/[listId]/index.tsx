export { ListDetailScreen as default } from '@/screens/listDetail/ListDetailScreen';
