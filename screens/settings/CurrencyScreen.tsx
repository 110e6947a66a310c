import { useTranslation } from 'react-i18next';

import { CurrencyPicker } from '@/components/CurrencyPicker';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { useAppState, useAppStore } from '@/contexts/StoreContext';
import { useNavigator } from '@/hooks/useNavigator';
import { updateSettings } from '@/stores/actions/settings';

export function CurrencyScreen() {
  const { t } = useTranslation();
  const store = useAppStore();
  const { goBack } = useNavigator();
  const selectedCode = useAppState((state) => state.settings.currency);

  function selectCurrency(currency: string) {
    goBack();
    void updateSettings(store, { currency });
  }

  return (
    <Screen>
      <ScreenHeader title={t('settings.currency.label')} />
      <CurrencyPicker selectedCode={selectedCode} onSelect={selectCurrency} />
    </Screen>
  );
}
