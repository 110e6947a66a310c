import { useEffect, useEffectEvent, useState } from 'react';

import { useAppStore } from '@/contexts/StoreContext';
import { useDraft } from '@/hooks/useDraft';
import { submitRecoverably } from '@/stores/actions/submittedText';

export interface AddFieldText {
  text: string;
  setText(text: string): void;
  /**
   * Clears the field at once, so that the user can type the next item without waiting. If
   * `storeItems` resolves to false, `submittedText` returns to the field, above any new text.
   */
  submitText(submittedText: string, storeItems: () => Promise<boolean>): Promise<void>;
}

/** The text of a list's add field. It is a draft, so it outlasts a search, a selection and Back. */
export function useAddFieldText(listId: string): AddFieldText {
  const store = useAppStore();
  const draft = useDraft<{ text: string }>(`addField:${listId}`);
  const restoredText = draft.restoredValue?.text ?? '';
  const [editedText, setEditedText] = useState<string>();

  const writeDraft = useEffectEvent((text: string) => draft.write(text ? { text } : undefined));
  useEffect(() => {
    if (editedText !== undefined) writeDraft(editedText);
  }, [editedText]);

  async function submitText(submittedText: string, storeItems: () => Promise<boolean>) {
    setEditedText('');
    if (await submitRecoverably(store, { listId, text: submittedText }, storeItems)) return;
    setEditedText((newText) => [submittedText, newText].filter(Boolean).join('\n'));
  }

  return { text: editedText ?? restoredText, setText: setEditedText, submitText };
}
