import type { LinkOpener } from '@/services/links/linkOpener';

async function openInNewTab(url: string) {
  window.open(url, '_blank', 'noopener');
}

export const previewLinkOpener: LinkOpener = {
  openInApp: openInNewTab,
  openInBrowser: openInNewTab,
};
