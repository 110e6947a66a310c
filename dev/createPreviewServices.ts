import { deviceClipboard } from '@/services/clipboard/deviceClipboard';
import { deviceColorSchemeSource } from '@/services/colorScheme/deviceColorSchemeSource';
import type { Services } from '@/services/services';
import { createStreamWatchLink } from '@/services/watch/streamWatchLink';

import { browserDocumentPicker, browserIncomingFiles, browserSharing } from './browserFileExchange';
import { openBrowserFileStore } from './browserFileStore';
import { createBrowserNetwork } from './browserNetwork';
import { browserPrinter } from './browserPrinter';
import { createPreviewMediaServices } from './media/createPreviewMediaServices';
import { createPreviewDatabase } from './previewDatabase';
import { previewDatePicker } from './previewDatePicker';
import { createPreviewDrive } from './previewDrive';
import { createPreviewGeoServices } from './previewGeoServices';
import { previewLinkOpener } from './previewLinkOpener';
import { previewLocaleSource } from './previewLocaleSource';
import { createPreviewNotifier } from './previewNotifier';
import { createTabConnector } from './watch/tabStreams';
import { webCryptography } from './webCryptography';

/** The services of the browser preview. `parameters` are those of the page's URL. */
export async function createPreviewServices(parameters: URLSearchParams): Promise<Services> {
  const getNow = createClock(parameters.get('now'));
  return {
    ...createPreviewDatabase(parameters.get('database')),
    getNow,
    createId: () => crypto.randomUUID(),
    colorScheme: {
      ...deviceColorSchemeSource,
      applyAppearance(_appearance, backgroundColor) {
        document.body.style.backgroundColor = backgroundColor;
      },
    },
    datePicker: previewDatePicker,
    links: previewLinkOpener,
    haptics: { play: () => undefined },
    locale: previewLocaleSource,
    notifier: createPreviewNotifier(parameters.get('notifications') === 'denied', getNow),
    clipboard: deviceClipboard,
    cryptography: webCryptography,
    documentPicker: browserDocumentPicker,
    fileStore: await openBrowserFileStore(getNow),
    drive: createPreviewDrive(parameters.get('drive')),
    incomingFiles: browserIncomingFiles,
    network: createBrowserNetwork(parameters.has('offline')),
    printer: browserPrinter,
    sharing: browserSharing,
    ...createPreviewMediaServices(parameters),
    ...createPreviewGeoServices(parameters, getNow),
    watchLink: createStreamWatchLink(createTabConnector(parameters.get('watch'))),
  };
}

/** `?now=2027-01-10T09:41` starts the clock at that local time. */
function createClock(startTime: string | null): () => Date {
  const offsetMs = startTime ? new Date(startTime).getTime() - Date.now() : 0;
  return () => new Date(Date.now() + offsetMs);
}
