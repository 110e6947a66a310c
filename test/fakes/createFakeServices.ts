import type { Services } from '@/services/services';

import { TEST_LOCALE, TEST_NOW } from '../builders';
import { createFakeClipboard } from './fakeClipboard';
import { createFakeColorSchemeSource } from './fakeColorSchemeSource';
import { createFakeDatabaseFiles } from './fakeDatabaseFiles';
import { createFakeDatePicker } from './fakeDatePicker';
import { createFakeFileServices } from './fakeFileServices';
import { createFakeGeoServices } from './fakeGeoServices';
import { FakeLinkOpener } from './fakeLinkOpener';
import { createFakeMediaServices } from './fakeMediaServices';
import { createFakeNetwork } from './fakeNetwork';
import { FakeWatchLink } from './fakeWatchLink';
import { createFakeNotifier } from './fakeNotifier';
import { createFakePrinter } from './fakePrinter';
import { InMemoryListRepository } from './inMemoryListRepository';

export type FakeServices = ReturnType<typeof createFakeServices>;

export function createFakeServices() {
  let idCount = 0;
  let now = TEST_NOW;
  const fileServices = createFakeFileServices();
  const repository = new InMemoryListRepository();
  return {
    repository,
    databaseFiles: createFakeDatabaseFiles(repository),
    getNow: () => new Date(now),
    setNow: (date: Date) => void (now = date),
    createId: () => `id-${String(++idCount).padStart(6, '0')}`,
    colorScheme: createFakeColorSchemeSource(),
    datePicker: createFakeDatePicker(),
    links: new FakeLinkOpener(),
    notifier: createFakeNotifier(),
    haptics: { play: () => undefined },
    locale: { getLocale: () => TEST_LOCALE },
    clipboard: createFakeClipboard(),
    network: createFakeNetwork(),
    printer: createFakePrinter(),
    ...createFakeGeoServices(),
    ...fileServices,
    ...createFakeMediaServices(fileServices.fileStore),
    watchLink: new FakeWatchLink(),
  } satisfies Services & Record<string, unknown>;
}
