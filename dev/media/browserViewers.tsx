import { useState, type CSSProperties } from 'react';
import { StyleSheet, View } from 'react-native';

import { OverlayPage } from '@/components/overlays/OverlayPage';
import type { ImageViewProps } from '@/services/imageViewer/imageViewer';
import type { PdfViewProps } from '@/services/pdfViewer/pdfViewer';

const PAGER_STYLE: CSSProperties = {
  display: 'flex',
  flex: 1,
  minHeight: 0,
  overflowX: 'auto',
  scrollSnapType: 'x mandatory',
};
const PAGE_STYLE: CSSProperties = { flex: '0 0 100%', overflow: 'auto', scrollSnapAlign: 'start' };

/** Scrolling sideways turns the page, and a double click stands in for the pinch. */
export function BrowserImageView(props: ImageViewProps) {
  const { uris, initialIndex, backgroundColor, renderHeader, onClose } = props;
  const [index, setIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const [scrollToInitialPage] = useState(() => (pager: HTMLDivElement | null) => {
    pager?.scrollTo({ left: initialIndex * pager.clientWidth });
  });
  const size = isZoomed ? '250%' : '100%';

  return (
    <OverlayPage onClose={onClose}>
      <View style={[StyleSheet.absoluteFill, { backgroundColor }]}>
        {renderHeader(index)}
        <div
          ref={scrollToInitialPage}
          style={PAGER_STYLE}
          onScroll={({ currentTarget }) =>
            setIndex(Math.round(currentTarget.scrollLeft / currentTarget.clientWidth))
          }
          onDoubleClick={() => setIsZoomed(!isZoomed)}
        >
          {uris.map((uri) => (
            <div key={uri} style={PAGE_STYLE}>
              <img
                alt=""
                src={uri}
                style={{ display: 'block', width: size, height: size, objectFit: 'contain' }}
              />
            </div>
          ))}
        </div>
      </View>
    </OverlayPage>
  );
}

export function BrowserPdfView({ uri, title }: PdfViewProps) {
  return <embed src={uri} type="application/pdf" title={title} style={{ flex: 1 }} />;
}
