import { useTranslation } from 'react-i18next';

import { FormScrollView } from '@/components/form/FormScrollView';
import { Screen } from '@/components/screen/Screen';
import { TabHeader } from '@/components/screen/TabHeader';
import { AboutGroup } from '@/screens/about/AboutGroup';
import { BackupSettingsGroup } from '@/screens/backups/BackupSettingsGroup';
import { WatchSettingsGroup } from '@/screens/watch/WatchSettingsGroup';

import { AppearanceGroup } from './AppearanceGroup';
import { CurrencyGroup } from './CurrencyGroup';
import { MapsGroup } from './MapsGroup';
import { UnitsGroup } from './UnitsGroup';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen isTab>
      <TabHeader title={t('common.tabs.settings')} />
      <FormScrollView>
        <AppearanceGroup />
        <CurrencyGroup />
        <UnitsGroup />
        <MapsGroup />
        <BackupSettingsGroup />
        <WatchSettingsGroup />
        <AboutGroup />
      </FormScrollView>
    </Screen>
  );
}
