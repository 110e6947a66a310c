import { toEmailUrl, toPhoneUrl } from '@/lib/links/contactUrls';
import { toDirectionsUrl, toMapUrl, type MapTarget } from '@/lib/links/mapUrls';
import { toWebAddress } from '@/lib/links/webAddress';
import type { LinkOpener } from '@/services/links/linkOpener';
import { t } from '@/locales/i18n';

import type { AppStore } from '../appStore';
import { showError } from './notices';

function openUrl(
  store: AppStore,
  method: keyof LinkOpener,
  url: string | undefined,
  errorMessage: string,
): void {
  if (url === undefined) showError(store, errorMessage);
  else store.services.links[method](url).catch((error) => showError(store, errorMessage, error));
}

export function dialPhone(store: AppStore, phone: string): void {
  openUrl(store, 'openInApp', toPhoneUrl(phone), t('links.errors.phone', { text: phone }));
}

export function composeEmail(store: AppStore, email: string): void {
  openUrl(store, 'openInApp', toEmailUrl(email), t('links.errors.email', { text: email }));
}

export function openWebAddress(store: AppStore, text: string): void {
  openUrl(store, 'openInBrowser', toWebAddress(text), t('links.errors.webAddress', { text }));
}

export function openMap(store: AppStore, target: MapTarget): void {
  const url = toMapUrl(target, store.getState().settings.mapsApp);
  openUrl(store, 'openInApp', url, t('links.errors.map'));
}

export function openDirections(store: AppStore, target: MapTarget): void {
  const url = toDirectionsUrl(target, store.getState().settings.mapsApp);
  openUrl(store, 'openInApp', url, t('links.errors.map'));
}

/** Opens the app's page in the system's settings, where a denied permission is granted. */
export function openAppSettings(store: AppStore): void {
  store.services.links
    .openAppSettings()
    .catch((error: unknown) => showError(store, t('links.errors.settings'), error));
}
