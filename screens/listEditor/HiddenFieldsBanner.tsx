import { useMemo } from 'react';

import { Banner } from '@/components/Banner';
import { useFormatContext } from '@/contexts/FormatContext';
import { useStoredItems } from '@/hooks/useStoredItems';
import { getHiddenFieldLabels } from '@/lib/lists/hiddenFields';
import type { List, ListTypeId } from '@/lib/model/list';

/** Says, before saving, which filled fields of `storedList` a change to `type` hides. */
export function HiddenFieldsBanner({ storedList, type }: { storedList: List; type: ListTypeId }) {
  const context = useFormatContext(storedList);
  const { t } = context;
  const items = useStoredItems(storedList.id);
  const labels = useMemo(
    () => items && getHiddenFieldLabels(storedList, items, type, context),
    [storedList, items, type, context],
  );

  if (labels?.length === 0) {
    return <Banner tint="teal" icon="eye-outline" message={t('listEditor.hiddenFields.none')} />;
  }
  const message = labels
    ? t('listEditor.hiddenFields.warning', { labels: labels.join(', ') })
    : t('listEditor.hiddenFields.unknown');
  return <Banner icon="eye-off-outline" message={message} />;
}
