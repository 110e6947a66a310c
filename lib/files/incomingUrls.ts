/** The URL with which "Open in" passes a document. */
export function isFileUrl(url: string): boolean {
  return /^(file|content):\/\//i.test(url);
}

/** The URL with which expo-sharing opens the app after a share. */
export function isShareSheetUrl(url: string): boolean {
  return /^[^:/]+:\/\/expo-sharing\b/.test(url);
}
