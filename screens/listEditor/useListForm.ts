import { router } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useFormatContext } from '@/contexts/FormatContext';
import { useAppStore } from '@/contexts/StoreContext';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import type { Draft } from '@/hooks/useDraft';
import { useNavigator } from '@/hooks/useNavigator';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { withListCurrency } from '@/lib/i18n/createFormatContext';
import {
  createFormValues,
  getEditedSettings,
  getEditedValues,
  type ListFormValues,
} from '@/lib/lists/listForm';
import type { List } from '@/lib/model/list';
import { addList, saveListEdits } from '@/stores/actions/listEditor';

export interface ListFormOptions {
  /** The stored list, or the defaults of a new one. */
  list: List;
  isNew: boolean;
  /** Holds only the edited values, so restoring it keeps what changed elsewhere meanwhile. */
  draft: Draft<Partial<ListFormValues>>;
}

export function useListForm({ list, isNew, draft }: ListFormOptions) {
  const store = useAppStore();
  const { goBack } = useNavigator();
  const confirmDiscard = useDiscardConfirmation();
  const settingsContext = useFormatContext();
  const [initialValues] = useState(() => createFormValues(list, settingsContext));
  const [isRestored, setIsRestored] = useState(draft.restoredValue !== undefined);
  const form = useForm<ListFormValues>({
    defaultValues: { ...initialValues, ...draft.restoredValue },
  });
  // The editor stays touchable while it slides away.
  const isFinished = useRef(false);

  function findEditedValues() {
    const editedValues = getEditedValues(initialValues, form.getValues());
    return Object.keys(editedValues).length > 0 ? editedValues : undefined;
  }

  const updateDraft = useEffectEvent(() => {
    const editedValues = findEditedValues();
    if (editedValues && !isFinished.current) draft.write(editedValues);
    else draft.remove();
  });
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: () => updateDraft() }),
    [form],
  );

  function finishEditing() {
    isFinished.current = true;
    draft.remove();
    Keyboard.dismiss();
  }

  async function storeValues(values: ListFormValues) {
    if (isFinished.current) return;
    const context = withListCurrency(settingsContext, values.currency);
    const edits = getEditedSettings(initialValues, values, context);
    const changeSet = await (isNew
      ? addList(store, { ...list, ...edits })
      : saveListEdits(store, list.id, edits, context));
    if (!changeSet) return;
    finishEditing();
    // Returns to List Detail if it is beneath the editor, and otherwise replaces the editor.
    router.dismissTo({ pathname: '/lists/[listId]', params: { listId: list.id } });
  }

  return {
    form,
    initialValues,
    isRestored,
    save: useSingleFlight(() => form.handleSubmit(storeValues)()),
    close: useSingleFlight(async () => {
      if (isFinished.current || (findEditedValues() && !(await confirmDiscard()))) return;
      finishEditing();
      goBack();
    }),
    discardDraft() {
      form.reset(initialValues);
      draft.remove();
      setIsRestored(false);
    },
  };
}
