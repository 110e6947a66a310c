import { WebView } from 'react-native-webview';

import type { PdfViewProps } from './pdfViewer';

/** A link to any other origin opens outside the app. */
const ALLOWED_ORIGINS = ['file://*'];

export default function WebPdfView({ uri, title, onError }: PdfViewProps) {
  return (
    <WebView
      aria-label={title}
      source={{ uri }}
      allowingReadAccessToURL={uri}
      originWhitelist={ALLOWED_ORIGINS}
      javaScriptEnabled={false}
      onError={onError}
    />
  );
}
