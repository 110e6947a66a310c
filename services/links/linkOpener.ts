/** Each method rejects if nothing on the device can open its target. */
export interface LinkOpener {
  /** Hands `url` to the app that the system has for it, such as the dialer or a maps app. */
  openInApp(url: string): Promise<void>;
  /** Shows an http or https `url` in the in-app browser. */
  openInBrowser(url: string): Promise<void>;
  /** Opens the app's page in the system's settings, where a denied permission is granted. */
  openAppSettings(): Promise<void>;
}
