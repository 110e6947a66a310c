/** Both methods reject if nothing on the device can open `url`. */
export interface LinkOpener {
  /** Hands `url` to the app that the system has for it, such as the dialer or a maps app. */
  openInApp(url: string): Promise<void>;
  /** Shows an http or https `url` in the in-app browser. */
  openInBrowser(url: string): Promise<void>;
}
