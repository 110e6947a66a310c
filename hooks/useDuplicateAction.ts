import { useTranslation } from 'react-i18next';

import { useOverlays, type MenuAction } from '@/contexts/OverlayContext';
import { useAppStore } from '@/contexts/StoreContext';
import type { DuplicateOptions } from '@/lib/lists/listChanges';
import type { Entry } from '@/lib/lists/placement';
import { listTypes } from '@/lib/listTypes/listTypes';
import type { List } from '@/lib/model/list';
import { showNotice } from '@/stores/actions/notices';

interface DuplicateActionOptions {
  name: string;
  getCopiedLists(): readonly List[];
  duplicate(options: DuplicateOptions): Promise<Entry | undefined>;
  openCopy(copyId: string): void;
}

/** Duplicates a list or a bundle. If anything may be ticked, it asks whether the ticks stay. */
export function useDuplicateAction({
  name,
  getCopiedLists,
  duplicate,
  openCopy,
}: DuplicateActionOptions): MenuAction {
  const { t } = useTranslation();
  const store = useAppStore();
  const { showDialog } = useOverlays();

  const mayHaveTicks = ({ id, type }: List) =>
    store.getState().totalsByListId.get(id)?.completedCount || listTypes[type].subitemStyle;

  const askIfUnticked = () =>
    showDialog({
      title: t('lists.duplicate.title', { name }),
      message: t('lists.duplicate.message'),
      buttons: [
        { label: t('lists.duplicate.exact'), value: false },
        { label: t('lists.duplicate.unticked'), value: true },
      ],
    });

  async function runDuplication() {
    const isUnticked = getCopiedLists().some(mayHaveTicks) ? await askIfUnticked() : false;
    if (isUnticked === undefined) return;
    const copy = await duplicate({ isUnticked });
    if (!copy) return;
    showNotice(store, {
      message: t('lists.duplicate.done', { name: copy.name }),
      action: { label: t('lists.duplicate.open'), run: () => openCopy(copy.id) },
    });
  }

  return {
    key: 'duplicate',
    label: t('common.duplicate'),
    icon: 'content-copy',
    run: () => void runDuplication(),
  };
}
