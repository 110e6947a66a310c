import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { TileGrid } from '@/components/attachments/TileGrid';
import { useAttachments } from '@/components/attachments/useAttachments';
import { useMediaViewer } from '@/components/attachments/useMediaViewer';
import { Banner } from '@/components/Banner';
import { FormGroup } from '@/components/form/FormGroup';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useFormatContext } from '@/contexts/FormatContext';
import { useAppStore } from '@/contexts/StoreContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { IconName } from '@/lib/design/iconName';
import { radii, sizes, spacing } from '@/lib/design/metrics';
import { formatByteCount } from '@/lib/files/formatByteCount';
import { MAX_ATTACHMENT_BYTE_COUNT } from '@/lib/media/limits';
import { openAppSettings } from '@/stores/actions/links';
import type { EditorAddress } from '@/stores/actions/pendingAttachments';

import type { AttachmentProblem } from './attachmentSink';
import { AttachmentTile } from './AttachmentTile';
import { useFilePickers } from './useFilePickers';
import { useFormAttachments } from './useFormAttachments';
import { useRecorder } from './useRecorder';

/** With larger text, the four buttons take two rows. */
const MAX_SINGLE_ROW_FONT_SCALE = 1.15;

export function AttachmentGroup(editor: EditorAddress) {
  const context = useFormatContext();
  const { t } = context;
  const [problem, setProblem] = useState<AttachmentProblem>();
  const { mediaIds, addAttachment, removeAttachment } = useFormAttachments(editor);
  const { pickPhotos, takePhoto, pickPdfs } = useFilePickers(editor, { addAttachment, setProblem });
  const recordAudio = useRecorder(editor, { addAttachment, setProblem });
  const attachments = useAttachments(mediaIds);
  const openMedia = useMediaViewer(attachments);
  const maxSize = formatByteCount(MAX_ATTACHMENT_BYTE_COUNT, context);

  return (
    <FormGroup title={t('attachments.title')} footnote={t('attachments.footnote', { maxSize })}>
      <View style={styles.content}>
        {attachments.length > 0 && (
          <TileGrid
            attachments={attachments}
            renderTile={(attachment) => (
              <AttachmentTile
                attachment={attachment}
                onOpen={() => openMedia(attachment.media)}
                onRemove={() => removeAttachment(attachment.id)}
              />
            )}
          />
        )}
        {problem && <ProblemBanner {...problem} />}
        <View style={styles.buttons}>
          <SourceButton source="photo" icon="image-outline" onPress={pickPhotos} />
          <SourceButton source="camera" icon="camera-outline" onPress={takePhoto} />
          <SourceButton source="pdf" icon="file-document-outline" onPress={pickPdfs} />
          <SourceButton source="audio" icon="microphone-outline" onPress={recordAudio} />
        </View>
      </View>
    </FormGroup>
  );
}

function ProblemBanner({ message, isPermissionDenied, retry }: AttachmentProblem) {
  const { t } = useTranslation();
  const store = useAppStore();

  const action = isPermissionDenied
    ? { label: t('attachments.openSettings'), run: () => openAppSettings(store) }
    : retry && { label: t('common.tryAgain'), run: retry };
  return <Banner message={message} action={action} />;
}

interface SourceButtonProps {
  source: 'photo' | 'camera' | 'pdf' | 'audio';
  icon: IconName;
  onPress(): void;
}

function SourceButton({ source, icon, onPress }: SourceButtonProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const label = t(`attachments.add.${source}`);
  const flexBasis = fontScale > MAX_SINGLE_ROW_FONT_SCALE ? '40%' : 0;
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { flexBasis, backgroundColor: colors.mutedFill }]}
    >
      <Icon name={icon} size={20} color="accentIcon" />
      <AppText variant="captionStrong">{label}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: sizes.button,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    borderCurve: 'continuous',
  },
});
