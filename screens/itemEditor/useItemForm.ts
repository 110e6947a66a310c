import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm, type ResolverResult } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useFormatContext } from '@/contexts/FormatContext';
import { useAppStore } from '@/contexts/StoreContext';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import type { Draft } from '@/hooks/useDraft';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import type { EditorTarget } from '@/lib/itemForm/editedItem';
import {
  hasChanges,
  restoreDraft,
  toDraft,
  toFormValues,
  type ItemDraft,
  type ItemFormValues,
} from '@/lib/itemForm/itemFormValues';
import { hasContent, parseItemForm } from '@/lib/itemForm/parseItemForm';
import type { List } from '@/lib/model/list';
import { saveEditedItem } from '@/stores/actions/itemEditor';

const EMPTY_ITEM_ERROR_TYPE = 'emptyItem';

/** The editor's values, their validation and their draft, and the two ways to leave. */
export function useItemForm(
  list: List,
  target: EditorTarget,
  draft: Draft<ItemDraft>,
  onClose: () => void,
) {
  const store = useAppStore();
  const context = useFormatContext(list);
  const confirmDiscard = useDiscardConfirmation();
  const { initialItem, isNew } = target;
  const [initialValues] = useState(() => toFormValues(initialItem, list, context));
  const [defaultValues] = useState(() =>
    draft.restoredValue
      ? restoreDraft(initialValues, draft.restoredValue, list, context)
      : initialValues,
  );
  const [isDraftRestored, setIsDraftRestored] = useState(() =>
    hasChanges({ initialValues, values: defaultValues }),
  );
  // The form stays mounted while its screen slides out, and must then neither save nor keep a draft.
  const isClosed = useRef(false);

  const parseValues = (values: ItemFormValues) =>
    parseItemForm(initialItem, list, { initialValues, values }, context);

  function validateValues(values: ItemFormValues): ResolverResult<ItemFormValues> {
    const errors = Object.entries(parseValues(values).errors);
    if (errors.length === 0) return { values, errors: {} };
    const texts = Object.fromEntries(
      errors.map(([textKey, message]) => [textKey, { type: 'validate', message }]),
    );
    return { values: {}, errors: { texts } };
  }
  const form = useForm<ItemFormValues>({
    defaultValues,
    resolver: validateValues,
    mode: 'onTouched',
  });

  const handleValuesChange = useEffectEvent((values: ItemFormValues) => {
    if (isClosed.current) return;
    const nextDraft = toDraft({ initialValues, values }, context.units);
    draft.write(nextDraft);
    const isEmptyErrorShown =
      form.getFieldState('texts.title').error?.type === EMPTY_ITEM_ERROR_TYPE;
    if (isEmptyErrorShown && hasEnteredContent(values)) form.clearErrors('texts.title');
  });
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => handleValuesChange(values),
      }),
    [form],
  );

  function hasEnteredContent(values: ItemFormValues) {
    return hasContent(parseValues(values).item, list, isNew ? initialItem : undefined);
  }

  function finishEditing() {
    isClosed.current = true;
    draft.remove();
    onClose();
  }

  async function saveValues(values: ItemFormValues) {
    if (!hasEnteredContent(values)) {
      const error = { type: EMPTY_ITEM_ERROR_TYPE, message: context.t('itemEditor.empty') };
      form.setError('texts.title', error, { shouldFocus: true });
    } else if (await saveEditedItem(store, target, parseValues(values).item)) {
      finishEditing();
    }
  }

  const save = useSingleFlight(async () => {
    if (isClosed.current) return;
    // An invalid field scrolls into view when it takes the focus, so it must not have it already.
    Keyboard.dismiss();
    await form.handleSubmit(saveValues, () => store.services.haptics.play('refusal'))();
  });

  const close = useSingleFlight(async () => {
    if (isClosed.current) return;
    const isChanged = hasChanges({ initialValues, values: form.getValues() });
    if (!isChanged || (await confirmDiscard())) finishEditing();
  });

  function discardRestoredDraft() {
    form.reset(initialValues);
    draft.remove();
    setIsDraftRestored(false);
  }

  return { form, isDraftRestored, discardRestoredDraft, save, close };
}
