import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ButtonRow } from '@/components/form/ButtonRow';
import { FormGroup } from '@/components/form/FormGroup';
import { useAppState } from '@/contexts/StoreContext';
import { joinTexts } from '@/lib/i18n/joinTexts';
import { getCurrencyName } from '@/lib/money/searchCurrencies';

export function CurrencyGroup() {
  const { t } = useTranslation();
  const currency = useAppState((state) => state.settings.currency);
  return (
    <FormGroup title={t('settings.currency.title')} footnote={t('settings.currency.footnote')}>
      <ButtonRow
        label={t('settings.currency.label')}
        value={joinTexts(getCurrencyName(currency), currency)}
        onPress={() => router.navigate('/settings/currency')}
      />
    </FormGroup>
  );
}
