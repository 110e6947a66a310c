import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import licenses from '@/assets/licenses.json';
import { AppText } from '@/components/AppText';
import { ButtonRow } from '@/components/form/ButtonRow';
import { Hairline } from '@/components/form/Hairline';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { VirtualList } from '@/components/VirtualList';
import { useOverlays } from '@/contexts/OverlayContext';
import { spacing } from '@/lib/design/metrics';

export function LicensesScreen() {
  const { t } = useTranslation();
  const { showSheet } = useOverlays();

  function showLicense({
    name,
    license,
    copyright,
    textIndex,
  }: (typeof licenses.packages)[number]) {
    showSheet(name, () => (
      <AppText variant="secondary" color="secondaryText" style={styles.text}>
        {[license, copyright, licenses.texts[textIndex]].filter(Boolean).join('\n\n')}
      </AppText>
    ));
  }

  return (
    <Screen>
      <ScreenHeader title={t('help.about.licenses')} />
      <VirtualList
        data={licenses.packages}
        keyExtractor={({ name }) => name}
        ItemSeparatorComponent={InsetHairline}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <ButtonRow label={item.name} detail={item.license} onPress={() => showLicense(item)} />
        )}
      />
    </Screen>
  );
}

function InsetHairline() {
  return (
    <View style={styles.hairline}>
      <Hairline />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xxl },
  hairline: { marginHorizontal: spacing.lg },
  text: { paddingHorizontal: spacing.gutter },
});
