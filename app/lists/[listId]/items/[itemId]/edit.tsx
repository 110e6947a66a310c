export { ItemEditorScreen as default } from '@/screens/itemEditor/ItemEditorScreen';
