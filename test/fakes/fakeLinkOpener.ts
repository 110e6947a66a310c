import type { LinkOpener } from '@/services/links/linkOpener';

export class FakeLinkOpener implements LinkOpener {
  readonly appUrls: string[] = [];
  readonly browserUrls: string[] = [];
  /** Makes every call reject, as on a device without a matching app. */
  isFailing = false;

  async openInApp(url: string) {
    this.recordUrl(this.appUrls, url);
  }

  async openInBrowser(url: string) {
    this.recordUrl(this.browserUrls, url);
  }

  private recordUrl(urls: string[], url: string) {
    if (this.isFailing) throw new Error(`Unable to open URL: ${url}`);
    urls.push(url);
  }

  openAppSettings() {
    return this.openInApp('app-settings:');
  }
}
