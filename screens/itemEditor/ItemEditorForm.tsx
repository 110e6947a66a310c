import { useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { DraftBanner } from '@/components/form/DraftBanner';
import { FormScrollView } from '@/components/form/FormScrollView';
import { HelpLink } from '@/components/HelpLink';
import { ItemUnavailableState } from '@/components/screen/ItemUnavailableState';
import { LoadingState } from '@/components/screen/LoadingState';
import { useAppStore } from '@/contexts/StoreContext';
import { useDraft, type Draft } from '@/hooks/useDraft';
import { useItem, useItemLoading, useList } from '@/hooks/useListData';
import { createPresetItem, type EditorTarget } from '@/lib/itemForm/editedItem';
import { getEditorLayout } from '@/lib/itemForm/editorLayout';
import type { ItemDraft } from '@/lib/itemForm/itemFormValues';
import type { ItemPosition } from '@/lib/items/insertItems';
import { listTypes } from '@/lib/listTypes/listTypes';
import type { Item } from '@/lib/model/item';
import type { List } from '@/lib/model/list';
import { getItemSource } from '@/stores/actions/itemEditor';

import { AttachmentGroup } from './attachments/AttachmentGroup';
import { ExtraFieldGroup, TypeFieldGroup } from './FieldGroups';
import { LevelGroup } from './LevelGroup';
import { MainTextGroup } from './MainTextGroup';
import { SubitemGroup } from './subitems/SubitemGroup';
import { useDependentDefault } from './useDependentDefault';
import { useItemForm } from './useItemForm';

export interface EditorHeaderProps {
  title?: string;
  /** Asks first if the form has unsaved changes. */
  onClose(): void;
  /** The Save button. */
  children?: ReactNode;
}

interface ItemEditorFormProps {
  listId: string;
  /** Without it, the form creates an item at `position`. */
  itemId?: string;
  position?: ItemPosition;
  /** Called once, after the item was saved or the changes were discarded. */
  onClose(): void;
  renderHeader(props: EditorHeaderProps): ReactNode;
}

/**
 * The whole editor, with its header. It knows nothing of routes, so it also fits a window.
 * Give it a new `key` to edit another item.
 */
export function ItemEditorForm({
  listId,
  itemId,
  position = {},
  onClose,
  renderHeader,
}: ItemEditorFormProps) {
  const list = useList(listId);
  const loading = useItemLoading(listId);
  const item = useItem(listId, itemId ?? '');
  const draft = useDraft<ItemDraft>(itemId ? `item:${itemId}` : `newItem:${listId}`);

  if (!list || loading.status !== 'complete' || (itemId && !item)) {
    return (
      <>
        {renderHeader({ onClose })}
        <ItemUnavailableState isListMissing={!list} loading={loading} onLeave={onClose} />
      </>
    );
  }
  if (draft.isLoading) return <LoadingState />;
  return (
    <LoadedForm
      list={list}
      item={item}
      position={position}
      draft={draft}
      onClose={onClose}
      renderHeader={renderHeader}
    />
  );
}

interface LoadedFormProps {
  list: List;
  item?: Item;
  position: ItemPosition;
  draft: Draft<ItemDraft>;
  onClose(): void;
  renderHeader(props: EditorHeaderProps): ReactNode;
}

function LoadedForm({ list, item, position, draft, onClose, renderHeader }: LoadedFormProps) {
  const { t } = useTranslation();
  const store = useAppStore();
  const [target] = useState<EditorTarget>(() => {
    const { createId, getNow } = store.services;
    const initialItem =
      item ?? createPresetItem(getItemSource(store), list, position, createId(), getNow());
    return { initialItem, isNew: !item, position };
  });
  const { form, isDraftRestored, discardRestoredDraft, save, close } = useItemForm(
    list,
    target,
    draft,
    onClose,
  );
  const { hasLevels, subitemStyle } = listTypes[list.type];
  useDependentDefault(list, target, form);
  const layout = getEditorLayout(list);
  const noun = t(`listTypes.${list.type}.itemNoun`);

  return (
    <FormProvider {...form}>
      {renderHeader({
        title: t(target.isNew ? 'itemEditor.newTitle' : 'itemEditor.editTitle', { noun }),
        onClose: close,
        children: <Button isRound label={t('common.save')} onPress={save} />,
      })}
      <FormScrollView>
        {isDraftRestored && <DraftBanner onDiscard={discardRestoredDraft} />}
        <MainTextGroup layout={layout} autoFocus={target.isNew} />
        {hasLevels && <LevelGroup target={target} />}
        <TypeFieldGroup list={list} fields={layout.typeFields} target={target} />
        {subitemStyle && <SubitemGroup subitemStyle={subitemStyle} />}
        <ExtraFieldGroup list={list} fields={layout.extraFields} />
        <AttachmentGroup listId={list.id} itemId={item?.id} />
        <HelpLink topicId={list.type} />
      </FormScrollView>
    </FormProvider>
  );
}
