import { createFormatContext } from '@/lib/i18n/createFormatContext';
import type { FormatContext } from '@/lib/i18n/formatContext';
import { t } from '@/locales/i18n';

import type { AppStore } from './appStore';

/** The format context for actions. Components call `useFormatContext`. */
export function getFormatContext(store: AppStore): FormatContext {
  const { locale, getNow } = store.services;
  return createFormatContext(t, locale.getLocale(), store.getState().settings, getNow());
}
