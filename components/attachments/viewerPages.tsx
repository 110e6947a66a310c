import { Suspense, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { Media } from '@/lib/model/media';
import type { PdfViewProps } from '@/services/pdfViewer/pdfViewer';

import { OverlayPage } from '../overlays/OverlayPage';
import { LoadingState } from '../screen/LoadingState';
import { ScreenHeader } from '../screen/ScreenHeader';

function ViewerHeader({ title, onClose }: { title: string; onClose(): void }) {
  const { top, left, right } = useSafeAreaInsets();
  const backgroundColor = useTheme().colors.background;
  return (
    <View style={{ backgroundColor, paddingTop: top, paddingLeft: left, paddingRight: right }}>
      <ScreenHeader title={title} onClose={onClose} />
    </View>
  );
}

interface PhotoPageProps {
  photos: readonly Media[];
  initialIndex: number;
  onClose(): void;
}

export function PhotoPage({ photos, initialIndex, onClose }: PhotoPageProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { imageViewer, fileStore } = useServices();
  const name = t('attachments.names.image');
  const count = photos.length;
  const getTitle = (index: number) =>
    count > 1 ? t('attachments.numberedName', { name, position: index + 1, count }) : name;

  return (
    <Suspense>
      <imageViewer.View
        uris={photos.map(({ fileName }) => fileStore.getUri('media', fileName))}
        initialIndex={initialIndex}
        backgroundColor={colors.background}
        renderHeader={(index) => <ViewerHeader title={getTitle(index)} onClose={onClose} />}
        onClose={onClose}
      />
    </Suspense>
  );
}

interface PdfPageProps extends PdfViewProps {
  PdfView: ComponentType<PdfViewProps>;
  onClose(): void;
}

export function PdfPage({ PdfView, onClose, ...viewProps }: PdfPageProps) {
  const { colors } = useTheme();
  return (
    <OverlayPage onClose={onClose}>
      <View style={[styles.page, { backgroundColor: colors.background }]}>
        <ViewerHeader title={viewProps.title} onClose={onClose} />
        <Suspense fallback={<LoadingState />}>
          <PdfView {...viewProps} />
        </Suspense>
      </View>
    </OverlayPage>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
