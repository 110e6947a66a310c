import { createRequire } from 'node:module';

const requireFromDataDirectory = createRequire(__filename);

/**
 * Loads a module or a JSON file from this directory's own dependencies. They are absent from an
 * ordinary install, so a static import would fail the type check.
 */
export function loadDataPackage<Exports>(specifier: string): Exports {
  return requireFromDataDirectory(specifier) as Exports;
}
