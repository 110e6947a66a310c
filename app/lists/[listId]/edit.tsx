export { EditListScreen as default } from '@/screens/listEditor/ListEditorScreen';
