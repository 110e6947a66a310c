import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { FormGroup } from '@/components/form/FormGroup';
import { rowStyles } from '@/components/form/rowStyles';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { useFormatContext } from '@/contexts/FormatContext';
import { useAppState } from '@/contexts/StoreContext';
import { useWatchSync } from '@/contexts/WatchSyncContext';
import { useListTotals } from '@/hooks/useListData';
import { formatMoment } from '@/lib/backups/formatMoment';
import { spacing } from '@/lib/design/metrics';
import type { List } from '@/lib/model/list';
import { isTooLongForWatch } from '@/lib/watch/createWatchPayload';
import { MAX_WATCH_ITEM_COUNT } from '@/lib/watch/protocol';
import { removeFromWatch } from '@/stores/actions/watch';
import type { WatchEntry } from '@/stores/watch/watchSync';

/** The queue, and the lists that are on the watch. */
export function WatchListGroups() {
  const { t } = useTranslation();
  const { entries } = useStore(useWatchSync());
  const lists = useAppState((state) => state.lists);

  function renderRow(entry: WatchEntry) {
    const list = lists.get(entry.listId);
    return list ? [<WatchListRow key={list.id} list={list} entry={entry} />] : [];
  }
  const queuedRows = entries.filter(({ sentAt }) => !sentAt).flatMap(renderRow);
  const sentRows = entries.filter(({ sentAt }) => sentAt).flatMap(renderRow);

  return (
    <>
      <FormGroup title={t('watch.lists.queueTitle')}>{queuedRows}</FormGroup>
      <FormGroup title={t('watch.lists.sentTitle')} footnote={t('watch.lists.sentFootnote')}>
        {sentRows}
        {queuedRows.length + sentRows.length === 0 && (
          <AppText color="secondaryText" style={styles.emptyText}>
            {t('watch.lists.empty')}
          </AppText>
        )}
      </FormGroup>
    </>
  );
}

function WatchListRow({ list, entry }: { list: List; entry: WatchEntry }) {
  const { t } = useTranslation();
  const sync = useWatchSync();
  const formatContext = useFormatContext();
  const totals = useListTotals(list.id);
  const { sentAt, needsSend } = entry;

  function getStatusText() {
    if (isTooLongForWatch(totals))
      return t('watch.lists.tooLong', { maxCount: MAX_WATCH_ITEM_COUNT });
    if (!sentAt) return t('watch.lists.waiting');
    if (needsSend) return t('watch.lists.changesWaiting');
    return t('watch.lists.sentAt', { time: formatMoment(sentAt, formatContext) });
  }

  return (
    <View style={[rowStyles.row, styles.row]}>
      <IconTile icon={list.icon} tint={list.tint} size={40} />
      <View style={rowStyles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {list.name}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {getStatusText()}
        </AppText>
      </View>
      <IconButton
        icon={sentAt ? 'minus-circle-outline' : 'close'}
        label={t(sentAt ? 'watch.lists.remove' : 'watch.lists.cancel', { name: list.name })}
        onPress={() => void removeFromWatch(sync, list.id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs, paddingRight: spacing.xs },
  emptyText: { padding: spacing.lg },
});
