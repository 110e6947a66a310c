import { DiskFullError } from '@/services/fileStore/fileStore';
import type { Services } from '@/services/services';

const rejectCall = () => Promise.reject(new Error('Injected failure'));
const rejectWrite = () => Promise.reject(new DiskFullError());

const FAULT_INJECTORS: Partial<Record<string, (services: Services) => void>> = {
  save({ repository }) {
    repository.commit = rejectCall;
  },
  load({ repository, fileStore }) {
    repository.loadItems = rejectCall;
    repository.loadItemsWithMedia = rejectCall;
    repository.loadTrashSummaries = rejectCall;
    repository.searchItems = rejectCall;
    fileStore.listFiles = rejectCall;
  },
  datedItems({ repository }) {
    repository.loadDatedItems = rejectCall;
  },
  diskFull({ fileStore }) {
    fileStore.writeFile = rejectWrite;
    fileStore.writeChunks = rejectWrite;
    fileStore.importFile = rejectWrite;
  },
  render(services) {
    services.locale = {
      getLocale() {
        throw new Error('Injected render failure');
      },
    };
  },
};

/** `faultName` is the `?fault=` parameter. */
export function injectFault(services: Services, faultName: string | null): void {
  if (faultName) FAULT_INJECTORS[faultName]?.(services);
}
