import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useOverlays } from '@/contexts/OverlayContext';
import { useAppStore } from '@/contexts/StoreContext';
import { spacing } from '@/lib/design/metrics';
import type { Media } from '@/lib/model/media';
import { showError } from '@/stores/actions/notices';

import { RecordingPlayer } from './RecordingPlayer';
import type { Attachment } from './useAttachments';
import { PdfPage, PhotoPage } from './viewerPages';

/** Returns a function that opens a file. A photo's viewer pages through those of `attachments`. */
export function useMediaViewer(attachments: readonly Pick<Attachment, 'media'>[]) {
  const { t } = useTranslation();
  const store = useAppStore();
  const { showOverlay, showSheet } = useOverlays();

  function openPhoto(photo: Media) {
    const photos = attachments.flatMap(({ media }) => (media?.kind === 'image' ? media : []));
    const index = photos.indexOf(photo);
    showOverlay((close) => <PhotoPage photos={photos} initialIndex={index} onClose={close} />);
  }

  function openPdf({ fileName, displayName }: Media) {
    const { pdfViewer, fileStore } = store.services;
    const uri = fileStore.getUri('media', fileName);
    if ('openInApp' in pdfViewer) {
      pdfViewer.openInApp(uri).catch((error) => showError(store, t('attachments.noPdfApp'), error));
      return;
    }
    showOverlay((close) => (
      <PdfPage
        PdfView={pdfViewer.View}
        uri={uri}
        title={displayName}
        onClose={close}
        onError={() => {
          close();
          showError(store, t('attachments.pdfFailed'));
        }}
      />
    ));
  }

  function openRecording(media: Media) {
    showSheet(media.displayName, () => <RecordingPlayer media={media} style={styles.player} />);
  }

  return function openMedia(media: Media | undefined) {
    if (!media) showError(store, t('attachments.missingDetail'));
    else if (media.kind === 'image') openPhoto(media);
    else if (media.kind === 'pdf') openPdf(media);
    else openRecording(media);
  };
}

const styles = StyleSheet.create({
  player: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
