import { useEffect } from 'react';

import { useAppStore } from '@/contexts/StoreContext';
import { useNavigator } from '@/hooks/useNavigator';
import { recoverPickedImages } from '@/stores/actions/imagePickRecovery';
import type { EditorAddress } from '@/stores/actions/pendingAttachments';
import { recoverRecordings } from '@/stores/actions/unsavedRecordings';

/** Returns to the editor, with its attachments, if the app ended during a pick or a recording. */
export function useAttachmentRecovery() {
  const store = useAppStore();
  const { editItem, createItem } = useNavigator();
  useEffect(() => {
    async function recoverAttachments(): Promise<EditorAddress | undefined> {
      const pickingEditor = await recoverPickedImages(store);
      return (await recoverRecordings(store)) ?? pickingEditor;
    }
    void recoverAttachments().then((editor) => {
      if (editor?.itemId) editItem({ listId: editor.listId, id: editor.itemId });
      else if (editor) createItem(editor.listId);
    });
  }, [store, editItem, createItem]);
}
