import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RecordingPlayer } from '@/components/attachments/RecordingPlayer';
import { useMediaViewer } from '@/components/attachments/useMediaViewer';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ActionList } from '@/components/overlays/ActionList';
import { useFormatContext } from '@/contexts/FormatContext';
import { useAppState } from '@/contexts/StoreContext';
import { useNavigator } from '@/hooks/useNavigator';
import { useRowLimit } from '@/hooks/useRowLimit';
import { formatInstant } from '@/lib/dates/formatDate';
import { spacing } from '@/lib/design/metrics';
import { formatItemLabel } from '@/lib/items/itemLabel';
import { formatMediaSize, MEDIA_APPEARANCES } from '@/lib/media/describeMedia';
import type { MediaUsage } from '@/lib/media/mediaInventory';

/** The content of a file's sheet: a way to open it, and the items that use it. */
export function MediaDetails({ usage, onClose }: { usage: MediaUsage; onClose(): void }) {
  const context = useFormatContext();
  const { t } = context;
  const { media, items, sources, isMissing } = usage;
  const lists = useAppState((state) => state.lists);
  const openMedia = useMediaViewer([{ media }]);
  const { openQuickLook } = useNavigator();
  const { rowLimit, showMoreRows } = useRowLimit();

  function renderOpener() {
    if (isMissing) return <Banner message={t('attachments.missingDetail')} />;
    if (media.kind === 'audio') return <RecordingPlayer media={media} />;
    return (
      <Button
        variant="secondary"
        icon={MEDIA_APPEARANCES[media.kind].icon}
        label={t(`media.open.${media.kind}`)}
        onPress={() => {
          onClose();
          openMedia(media);
        }}
      />
    );
  }

  return (
    <>
      <View style={styles.heading}>
        <AppText variant="secondary" color="secondaryText">
          {[formatMediaSize(media, context), formatInstant(media.createdAt, context)].join(' · ')}
        </AppText>
        {renderOpener()}
        {items.length > 0 ? (
          <AppText variant="groupLabel" color="secondaryText" role="heading">
            {t('media.usedBy', { count: items.length })}
          </AppText>
        ) : (
          <AppText color="secondaryText">
            {t(sources.length > 0 ? 'media.keptDetail' : 'media.unusedDetail')}
          </AppText>
        )}
      </View>
      <ActionList
        onClose={onClose}
        actions={items.slice(0, rowLimit).map((item) => ({
          key: item.id,
          label: formatItemLabel(item, t),
          detail: lists.get(item.listId)?.name,
          icon: lists.get(item.listId)?.icon ?? 'format-list-bulleted',
          run: () => openQuickLook(item),
        }))}
      />
      {items.length > rowLimit && (
        <Button variant="link" label={t('attachments.showMore')} onPress={showMoreRows} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    gap: spacing.lg,
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xs,
  },
});
