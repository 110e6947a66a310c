import { createContext, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '@/hooks/useNow';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { createFormatContext, withListCurrency } from '@/lib/i18n/createFormatContext';
import type { FormatContext } from '@/lib/i18n/formatContext';
import type { List } from '@/lib/model/list';

import { useServices } from './ServicesContext';
import { useAppState } from './StoreContext';

const SettingsFormatContext = createContext<FormatContext | undefined>(undefined);

export function FormatProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { locale } = useServices();
  const settings = useAppState((state) => state.settings);
  const now = useNow();
  const context = useMemo(
    () => createFormatContext(t, locale.getLocale(), settings, now),
    [t, locale, settings, now],
  );
  return <SettingsFormatContext value={context}>{children}</SettingsFormatContext>;
}

/** Pass the list whose values are formatted, because it may have its own currency. */
export function useFormatContext(list?: Pick<List, 'currency'>): FormatContext {
  const context = useRequiredContext(SettingsFormatContext, 'FormatContext');
  const currency = list?.currency;
  return useMemo(() => withListCurrency(context, currency), [context, currency]);
}
