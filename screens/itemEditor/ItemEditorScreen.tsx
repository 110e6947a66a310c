import { useLocalSearchParams, useNavigation } from 'expo-router';

import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { useNavigator } from '@/hooks/useNavigator';

import { ItemEditorForm } from './ItemEditorForm';

/** The route of a new item has no `itemId`. */
export function ItemEditorScreen() {
  const { listId, itemId, sectionId, afterItemId } = useLocalSearchParams<{
    listId: string;
    itemId?: string;
    sectionId?: string;
    afterItemId?: string;
  }>();
  const { goBack } = useNavigator();
  const navigation = useNavigation();
  // On a tablet, the user can leave through the tab bar or the sidebar while a save is running.
  const close = () => {
    if (navigation.isFocused()) goBack();
  };
  return (
    <Screen>
      <ItemEditorForm
        key={`${listId}/${itemId}`}
        listId={listId}
        itemId={itemId}
        position={{ sectionId, afterItemId }}
        onClose={close}
        renderHeader={(headerProps) => <ScreenHeader {...headerProps} />}
      />
    </Screen>
  );
}
