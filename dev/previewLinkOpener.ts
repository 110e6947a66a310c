import type { LinkOpener } from '@/services/links/linkOpener';

async function openInNewTab(url: string) {
  window.open(url, '_blank', 'noopener');
}

export const previewLinkOpener: LinkOpener = {
  openInApp: openInNewTab,
  openInBrowser: openInNewTab,
  openAppSettings: async () => window.alert('On a phone, this opens the app’s system settings.'),
};
