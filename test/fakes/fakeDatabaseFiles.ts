import type { InMemoryListRepository } from './inMemoryListRepository';

/** The repository's `openError` stands for the unreadable file. */
export function createFakeDatabaseFiles(repository: InMemoryListRepository) {
  const keptErrorsByName = new Map<string, Error | undefined>();
  return {
    getKeptNames: () => [...keptErrorsByName.keys()],
    async moveAside(name: string) {
      keptErrorsByName.set(name, repository.openError);
      repository.openError = undefined;
    },
    async moveBack(name: string) {
      repository.openError = keptErrorsByName.get(name);
      keptErrorsByName.delete(name);
    },
  };
}
