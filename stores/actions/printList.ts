import { getOwnedSections } from '@/lib/changes/operationContext';
import { MAX_PRINTED_ITEM_COUNT, writePrintDocument } from '@/lib/export/writePrintDocument';
import type { List } from '@/lib/model/list';
import { t } from '@/locales/i18n';

import type { AppStore } from '../appStore';
import { getFormatContext } from '../getFormatContext';
import { showError } from './notices';

/** Opens the system's print dialog, which can also save a PDF. */
export async function printList(store: AppStore, list: List): Promise<void> {
  const { repository, printer } = store.services;
  const itemCount = store.getState().totalsByListId.get(list.id)?.itemCount ?? 0;
  if (itemCount > MAX_PRINTED_ITEM_COUNT) {
    showError(store, t('fileExport.print.tooLong', { maxCount: MAX_PRINTED_ITEM_COUNT }));
    return;
  }
  try {
    const items = await store.enqueue(() =>
      repository.loadItems(list.id, { limit: MAX_PRINTED_ITEM_COUNT }),
    );
    const sections = getOwnedSections(store.getState().sections, list.id);
    await printer.printHtml(writePrintDocument({ list, sections, items }, getFormatContext(store)));
  } catch (error) {
    showError(store, t('fileExport.print.failed'), error);
  }
}
