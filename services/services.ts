import type { Cryptography } from '@/lib/files/cryptography';

import type { Clipboard } from './clipboard/clipboard';
import type { ColorSchemeSource } from './colorScheme/colorSchemeSource';
import type { Compass } from './compass/compass';
import type { DatabaseFiles } from './database/databaseFiles';
import type { ListRepository } from './database/listRepository';
import type { DatePicker } from './datePicker/datePicker';
import type { DocumentPicker } from './documentPicker/documentPicker';
import type { Drive } from './drive/drive';
import type { FileStore } from './fileStore/fileStore';
import type { Haptics } from './haptics/haptics';
import type { IncomingFiles } from './incomingFiles/incomingFiles';
import type { LinkOpener } from './links/linkOpener';
import type { LocaleSource } from './locale/localeSource';
import type { Gps } from './location/gps';
import type { MapService } from './map/mapService';
import type { MediaServices } from './mediaServices';
import type { Notifier } from './notifications/notifier';
import type { Network } from './network/network';
import type { PlaceSearch } from './places/placeSearch';
import type { Printer } from './printer/printer';
import type { Sharing } from './sharing/sharing';
import type { WatchLink } from './watch/watchLink';

/** Everything that the app needs from outside JavaScript. An entry point supplies it. */
export interface Services extends MediaServices {
  repository: ListRepository;
  databaseFiles: DatabaseFiles;
  getNow(): Date;
  createId(): string;
  colorScheme: ColorSchemeSource;
  datePicker: DatePicker;
  haptics: Haptics;
  links: LinkOpener;
  locale: LocaleSource;
  notifier: Notifier;
  clipboard: Clipboard;
  cryptography: Cryptography;
  documentPicker: DocumentPicker;
  drive: Drive;
  fileStore: FileStore;
  incomingFiles: IncomingFiles;
  network: Network;
  gps: Gps;
  compass: Compass;
  map: MapService;
  places: PlaceSearch;
  printer: Printer;
  sharing: Sharing;
  watchLink: WatchLink;
}
