import { insertRow, updateRow } from '@/lib/changes/changeSet';
import { createWaveform } from '@/lib/media/waveform';
import type { Media } from '@/lib/model/media';
import type { AppStore } from '@/stores/appStore';
import { runOperation } from '@/stores/runOperation';

import { drawLandscape } from '../media/drawLandscape';
import { getHumLevel, synthesizeHum } from '../media/synthesizeHum';

const RECORDING_DURATION_MS = 12_000;
const MENU_LINES = ['Harbor Bakery', '', 'Rye loaf  7.50', 'Cardamom bun  4.00', 'Coffee  3.00'];

const MEDIA_IDS_BY_ITEM_ID: Record<string, string[]> = {
  'sample-business-1': ['sample-photo', 'sample-menu', 'sample-recording'],
  'sample-diary-1': ['sample-photo'],
};

/** Attaches a photo, a PDF and a recording to items of the sample lists. */
export async function addSampleMedia(store: AppStore): Promise<void> {
  const { fileStore, repository, getNow } = store.services;

  async function writeMedia(values: Omit<Media, 'byteCount' | 'createdAt'>, content: Blob) {
    const uri = URL.createObjectURL(content);
    await fileStore.importFile('media', values.fileName, uri);
    return insertRow({ ...values, byteCount: content.size, createdAt: getNow().toISOString() });
  }

  const media = [
    await writeMedia(
      { id: 'sample-photo', kind: 'image', fileName: 'sample-photo.jpg', displayName: 'Photo' },
      await drawLandscape('day'),
    ),
    await writeMedia(
      { id: 'sample-menu', kind: 'pdf', fileName: 'sample-menu.pdf', displayName: 'Menu.pdf' },
      createPdf(MENU_LINES),
    ),
    await writeMedia(
      {
        id: 'sample-recording',
        kind: 'audio',
        fileName: 'sample-recording.wav',
        displayName: 'Recording',
        durationMs: RECORDING_DURATION_MS,
        waveform: createWaveform(
          Array.from({ length: RECORDING_DURATION_MS / 100 }, (_, index) =>
            getHumLevel(index * 100),
          ),
        ),
      },
      synthesizeHum(RECORDING_DURATION_MS),
    ),
  ];
  const items = await repository.loadItemsById(Object.keys(MEDIA_IDS_BY_ITEM_ID));
  await runOperation(store, {
    computeChanges: () => ({
      media,
      items: items.map((item) => updateRow(item, { mediaIds: MEDIA_IDS_BY_ITEM_ID[item.id] })),
    }),
  });
}

/** A one-page PDF of `lines`, which must be ASCII without parentheses. */
function createPdf(lines: readonly string[]): Blob {
  const stream = `BT /F1 20 Tf 32 TL 48 540 Td ${lines.map((line) => `(${line}) '`).join(' ')} ET`;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 420 595] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
    `<< /Length ${stream.length} >>\nstream\n${stream}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
  ];
  let body = '%PDF-1.4\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    table += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return new Blob([body, table, trailer], { type: 'application/pdf' });
}
