import { randomUUID } from 'expo-crypto';

import { readDeviceAsset } from './assets/readDeviceAsset';
import { deviceClipboard } from './clipboard/deviceClipboard';
import { deviceColorSchemeSource } from './colorScheme/deviceColorSchemeSource';
import { deviceCompass } from './compass/deviceCompass';
import { createDeviceMediaServices } from './createDeviceMediaServices';
import { deviceCryptography } from './cryptography/deviceCryptography';
import { createDeviceDatabaseFiles } from './database/deviceDatabaseFiles';
import { connectToExpoSqlite, DATABASE_NAME } from './database/expoSqliteConnection';
import { createSqlDriver } from './database/sqlDriver';
import { SqliteListRepository } from './database/sqliteListRepository';
import { deviceDatePicker } from './datePicker/deviceDatePicker';
import { deviceDocumentPicker } from './documentPicker/deviceDocumentPicker';
import { deviceDrive } from './drive/deviceDrive';
import { deviceFileStore } from './fileStore/deviceFileStore';
import { deviceHaptics } from './haptics/deviceHaptics';
import { deviceIncomingFiles } from './incomingFiles/deviceIncomingFiles';
import { deviceLinkOpener } from './links/deviceLinkOpener';
import { deviceLocaleSource } from './locale/deviceLocaleSource';
import { deviceLocationSource } from './location/deviceLocationSource';
import { createGps } from './location/gps';
import { createDeviceMapService } from './map/deviceMapService';
import { createDeviceNetwork } from './network/deviceNetwork';
import { deviceNotifier } from './notifications/deviceNotifier';
import { createBundledPlaceSearch } from './places/bundledPlaceSearch';
import { devicePrinter } from './printer/devicePrinter';
import type { Services } from './services';
import { deviceSharing } from './sharing/deviceSharing';
import { createBluetoothConnector } from './watch/bluetooth';
import { createStreamWatchLink } from './watch/streamWatchLink';

export function createDeviceServices(): Services {
  const driver = createSqlDriver(() => connectToExpoSqlite(DATABASE_NAME));
  return {
    repository: new SqliteListRepository(driver),
    databaseFiles: createDeviceDatabaseFiles(driver, DATABASE_NAME),
    getNow: () => new Date(),
    createId: randomUUID,
    colorScheme: deviceColorSchemeSource,
    datePicker: deviceDatePicker,
    haptics: deviceHaptics,
    links: deviceLinkOpener,
    locale: deviceLocaleSource,
    notifier: deviceNotifier,
    clipboard: deviceClipboard,
    cryptography: deviceCryptography,
    documentPicker: deviceDocumentPicker,
    drive: deviceDrive,
    fileStore: deviceFileStore,
    incomingFiles: deviceIncomingFiles,
    network: createDeviceNetwork(),
    gps: createGps(deviceLocationSource, () => new Date()),
    compass: deviceCompass,
    map: createDeviceMapService(),
    places: createBundledPlaceSearch(readDeviceAsset),
    ...createDeviceMediaServices(),
    printer: devicePrinter,
    sharing: deviceSharing,
    watchLink: createStreamWatchLink(createBluetoothConnector()),
  };
}
