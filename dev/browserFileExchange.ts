import type { DocumentPicker, PickedFile } from '@/services/documentPicker/documentPicker';
import type { IncomingFiles } from '@/services/incomingFiles/incomingFiles';
import type { Sharing } from '@/services/sharing/sharing';

function describeFiles(files: FileList | null | undefined): PickedFile[] {
  return Array.from(files ?? [], (file) => ({
    name: file.name,
    uri: URL.createObjectURL(file),
    byteCount: file.size,
  }));
}

export const browserDocumentPicker: DocumentPicker = {
  pickFiles: ({ mimeTypes = [] } = {}) =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.multiple = true;
      input.accept = mimeTypes.join(',');
      input.addEventListener('change', () => resolve(describeFiles(input.files)));
      input.addEventListener('cancel', () => resolve([]));
      input.click();
    }),
};

/** A download stands in for the share sheet. */
export const browserSharing: Sharing = {
  async shareFile({ uri, fileName }) {
    const link = document.createElement('a');
    link.href = uri;
    link.download = fileName;
    link.click();
  },
};

/** Dropping files on the page stands in for "Open in". */
export const browserIncomingFiles: IncomingFiles = {
  subscribe({ onFiles, onError }) {
    const controller = new AbortController();
    const options = { signal: controller.signal };
    const handleDrop = (event: DragEvent) => {
      event.preventDefault();
      onFiles(describeFiles(event.dataTransfer?.files)).catch(onError);
    };
    window.addEventListener('dragover', (event) => event.preventDefault(), options);
    window.addEventListener('drop', handleDrop, options);
    return () => controller.abort();
  },
};
