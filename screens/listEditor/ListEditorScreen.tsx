import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { NotFoundScreen } from '@/components/screen/NotFoundScreen';
import { Screen } from '@/components/screen/Screen';
import { useServices } from '@/contexts/ServicesContext';
import { useDraft } from '@/hooks/useDraft';
import { useList } from '@/hooks/useListData';
import { createList } from '@/lib/lists/createList';
import type { ListFormValues } from '@/lib/lists/listForm';
import { LIST_TYPE_IDS, type List } from '@/lib/model/list';

import { ListForm } from './ListForm';

type NewListParams = { type?: string; bundleId?: string; sectionId?: string };

/** A tablet's sidebar can change the parameters while the editor is open. */
export function NewListScreen() {
  const params = useLocalSearchParams<NewListParams>();
  return (
    <NewListEditor key={[params.type, params.bundleId, params.sectionId].join()} params={params} />
  );
}

function NewListEditor({ params }: { params: NewListParams }) {
  const { createId, getNow } = useServices();
  const [list] = useState(() =>
    createList({
      id: createId(),
      name: '',
      type: LIST_TYPE_IDS.find((type) => type === params.type) ?? 'standard',
      bundleId: params.bundleId,
      sectionId: params.sectionId,
      order: 0,
      createdAt: getNow().toISOString(),
    }),
  );
  return <DraftLoader list={list} isNew />;
}

export function EditListScreen() {
  const { listId } = useLocalSearchParams<{ listId: string }>();
  const list = useList(listId);
  return list ? <DraftLoader key={listId} list={list} /> : <NotFoundScreen subject="list" />;
}

function DraftLoader({ list, isNew = false }: { list: List; isNew?: boolean }) {
  const draft = useDraft<Partial<ListFormValues>>(
    isNew ? `newList:${list.type}` : `list:${list.id}`,
  );
  return (
    <Screen>{!draft.isLoading && <ListForm list={list} isNew={isNew} draft={draft} />}</Screen>
  );
}
