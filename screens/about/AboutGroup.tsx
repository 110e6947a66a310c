import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { expo as appConfig } from '@/app.json';
import { AppText } from '@/components/AppText';
import { ButtonRow } from '@/components/form/ButtonRow';
import { FormGroup } from '@/components/form/FormGroup';
import { rowStyles } from '@/components/form/rowStyles';

export function AboutGroup() {
  const { t } = useTranslation();
  return (
    <FormGroup title={t('help.about.title')}>
      <View accessible style={rowStyles.row}>
        <AppText style={rowStyles.text}>{t('help.about.version')}</AppText>
        <AppText color="secondaryText">{appConfig.version}</AppText>
      </View>
      <ButtonRow
        label={t('help.about.credits')}
        onPress={() => router.navigate('/settings/credits')}
      />
      <ButtonRow
        label={t('help.about.licenses')}
        onPress={() => router.navigate('/settings/licenses')}
      />
    </FormGroup>
  );
}
