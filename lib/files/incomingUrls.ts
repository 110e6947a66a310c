/** The URL with which another app passes a document. Java writes "file:/" with one slash. */
export function isFileUrl(url: string): boolean {
  return /^(file:\/|content:\/\/)/i.test(url);
}

/** The URL with which expo-sharing opens the app after a share. */
export function isShareSheetUrl(url: string): boolean {
  return /^[^:/]+:\/\/expo-sharing\b/.test(url);
}

/**
 * Keeps the router from treating a delivery as a route. At launch it opens Shared Files. Later the
 * app stays where it is until the files have been copied.
 */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }) {
  if (!isFileUrl(path) && !isShareSheetUrl(path)) return path;
  return initial ? '/files?area=shared' : null;
}
