export { NewListScreen as default } from '@/screens/listEditor/ListEditorScreen';
