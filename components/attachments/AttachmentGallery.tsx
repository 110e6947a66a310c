import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatContext } from '@/contexts/FormatContext';
import { useServices } from '@/contexts/ServicesContext';
import { sizes, spacing } from '@/lib/design/metrics';
import { formatMediaSize } from '@/lib/media/describeMedia';

import { AppText } from '../AppText';
import { FormGroup } from '../form/FormGroup';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { MediaThumbnail } from './MediaThumbnail';
import { RecordingPlayer } from './RecordingPlayer';
import { TileGrid } from './TileGrid';
import { useAttachments, type Attachment } from './useAttachments';
import { useMediaViewer } from './useMediaViewer';

/** An item's attachments for reading: its photos first, then a row for each other file. */
export function AttachmentGallery({ mediaIds }: { mediaIds: readonly string[] }) {
  const { t } = useTranslation();
  const { audioPlayer } = useServices();
  const attachments = useAttachments(mediaIds);
  const openMedia = useMediaViewer(attachments);
  const photos = attachments.filter(({ media }) => media?.kind === 'image');
  const otherFiles = attachments.filter(({ media }) => media?.kind !== 'image');
  const singlePhoto = photos.length === 1 ? photos[0] : undefined;

  // A covered screen stays mounted, and its recording would play on with no control in sight.
  useFocusEffect(useCallback(() => () => audioPlayer.stop(), [audioPlayer]));

  const renderPhoto = ({ label, media }: Attachment) => (
    <Touchable
      aria-label={t('attachments.open', { name: label })}
      onPress={() => openMedia(media)}
      style={singlePhoto ? styles.singlePhoto : styles.fill}
    >
      <MediaThumbnail media={media} style={styles.fill} />
    </Touchable>
  );

  return (
    <FormGroup>
      {photos.length > 0 && (
        <View style={styles.row}>
          {singlePhoto ? (
            renderPhoto(singlePhoto)
          ) : (
            <TileGrid attachments={photos} renderTile={renderPhoto} />
          )}
        </View>
      )}
      {otherFiles.map(({ id, label, media }) =>
        media?.kind === 'audio' ? (
          <RecordingPlayer key={id} media={media} name={label} style={styles.row} />
        ) : (
          <FileRow key={id} label={label} media={media} onPress={() => openMedia(media)} />
        ),
      )}
    </FormGroup>
  );
}

function FileRow({ label, media, onPress }: Omit<Attachment, 'id'> & { onPress(): void }) {
  const context = useFormatContext();
  const { t } = context;
  const content = (
    <>
      <MediaThumbnail media={media} style={styles.fileIcon} />
      <View style={styles.fill}>
        <AppText numberOfLines={2}>{label}</AppText>
        <AppText variant="secondary" color="secondaryText">
          {media ? formatMediaSize(media, context) : t('attachments.missingDetail')}
        </AppText>
      </View>
    </>
  );

  if (!media) return <View style={[styles.row, styles.fileRow]}>{content}</View>;
  return (
    <Touchable
      aria-label={t('attachments.open', { name: label })}
      onPress={onPress}
      style={[styles.row, styles.fileRow]}
    >
      {content}
      <Icon name="chevron-right" size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { padding: spacing.md },
  singlePhoto: { width: '100%', aspectRatio: 16 / 9 },
  fileRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fileIcon: { width: sizes.touchTarget, height: sizes.touchTarget },
});
