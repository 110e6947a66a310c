import { useEffect } from 'react';

import { useAppStore } from '@/contexts/StoreContext';
import { useNavigator } from '@/hooks/useNavigator';
import { recoverPickedImages } from '@/stores/actions/imagePickRecovery';

/** Returns to the editor, with its photos, if Android ended the app while a picker was open. */
export function usePhotoRecovery() {
  const store = useAppStore();
  const { editItem, createItem } = useNavigator();
  useEffect(() => {
    void recoverPickedImages(store).then((editor) => {
      if (editor?.itemId) editItem({ listId: editor.listId, id: editor.itemId });
      else if (editor) createItem(editor.listId);
    });
  }, [store, editItem, createItem]);
}
