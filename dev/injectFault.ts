import type { Services } from '@/services/services';

/** `?fault=save` rejects every commit, and `?fault=render` throws while the first screen renders. */
export function injectFault(services: Services, faultName: string | null): void {
  if (faultName === 'save') {
    services.repository.commit = () => Promise.reject(new Error('Injected commit failure'));
  }
  if (faultName === 'render') {
    services.locale = {
      getLocale() {
        throw new Error('Injected render failure');
      },
    };
  }
}
