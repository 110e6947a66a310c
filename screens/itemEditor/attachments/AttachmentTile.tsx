import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MediaThumbnail } from '@/components/attachments/MediaThumbnail';
import type { Attachment } from '@/components/attachments/useAttachments';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import { radii, sizes, spacing } from '@/lib/design/metrics';
import { formatPlaybackTime } from '@/lib/media/describeMedia';

interface AttachmentTileProps {
  attachment: Attachment;
  onOpen(): void;
  onRemove(): void;
}

export function AttachmentTile({ attachment, onOpen, onRemove }: AttachmentTileProps) {
  const { t } = useTranslation();
  const { colors, shadows } = useTheme();
  const { label: name, media } = attachment;
  const caption = media?.durationMs ? formatPlaybackTime(media.durationMs) : media?.displayName;

  return (
    <View style={styles.fill}>
      <Touchable aria-label={t('attachments.open', { name })} onPress={onOpen} style={styles.fill}>
        <MediaThumbnail
          media={media}
          iconSize={32}
          caption={caption ?? t('attachments.missing')}
          style={styles.fill}
        />
      </Touchable>
      <Touchable
        aria-label={t('attachments.remove', { name })}
        onPress={onRemove}
        style={styles.removeButton}
      >
        <View style={[styles.badge, { backgroundColor: colors.card, boxShadow: shadows.card }]}>
          <Icon name="close" size={14} color="text" />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Part of the target is in the gap between tiles, so that the middle of a small tile opens it.
  removeButton: {
    position: 'absolute',
    top: -spacing.sm,
    right: -spacing.sm,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: { padding: 3, borderRadius: radii.round },
});
