import { useEffect, useEffectEvent, useState, type Dispatch, type SetStateAction } from 'react';

import { useDraft } from '@/hooks/useDraft';

/** The text of a list's add field. It is a draft, so it outlasts a search, a selection and Back. */
export function useAddFieldText(listId: string): [string, Dispatch<SetStateAction<string>>] {
  const draft = useDraft<{ text: string }>(`addField:${listId}`);
  const restoredText = draft.restoredValue?.text ?? '';
  const [editedText, setEditedText] = useState<string>();

  const writeDraft = useEffectEvent((text: string) => draft.write(text ? { text } : undefined));
  useEffect(() => {
    if (editedText !== undefined) writeDraft(editedText);
  }, [editedText]);

  function setText(update: SetStateAction<string>) {
    setEditedText((text = restoredText) => (typeof update === 'function' ? update(text) : update));
  }

  return [editedText ?? restoredText, setText];
}
