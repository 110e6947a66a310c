import { randomUUID } from 'expo-crypto';

import { deviceColorSchemeSource } from './colorScheme/deviceColorSchemeSource';
import { connectToExpoSqlite, DATABASE_NAME } from './database/expoSqliteConnection';
import { createSqlDriver } from './database/sqlDriver';
import { SqliteListRepository } from './database/sqliteListRepository';
import { deviceDatePicker } from './datePicker/deviceDatePicker';
import { deviceHaptics } from './haptics/deviceHaptics';
import { deviceLinkOpener } from './links/deviceLinkOpener';
import { deviceLocaleSource } from './locale/deviceLocaleSource';
import type { Services } from './services';

export function createDeviceServices(): Services {
  const driver = createSqlDriver(() => connectToExpoSqlite(DATABASE_NAME));
  return {
    repository: new SqliteListRepository(driver),
    getNow: () => new Date(),
    createId: randomUUID,
    colorScheme: deviceColorSchemeSource,
    datePicker: deviceDatePicker,
    haptics: deviceHaptics,
    links: deviceLinkOpener,
    locale: deviceLocaleSource,
  };
}
