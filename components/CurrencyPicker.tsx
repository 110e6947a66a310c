import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { radii, spacing } from '@/lib/design/metrics';
import { searchCurrencies, type Currency } from '@/lib/money/searchCurrencies';

import { AppText } from './AppText';
import { HighlightedText } from './HighlightedText';
import { Icon } from './Icon';
import { EmptyState } from './screen/EmptyState';
import { SearchField } from './SearchField';
import { Touchable } from './Touchable';
import { VirtualList } from './VirtualList';

interface CurrencyPickerProps {
  selectedCode: string;
  onSelect(code: string): void;
}

/** Every ISO 4217 currency, with a search field. It fills its parent. */
export function CurrencyPicker({ selectedCode, onSelect }: CurrencyPickerProps) {
  const { t } = useTranslation();
  const { colors, tints } = useTheme();
  const deviceCode = useServices().locale.getLocale().currency;
  const [query, setQuery] = useState('');
  const currencies = searchCurrencies(query, [selectedCode, deviceCode]);

  function renderCurrency({ item: { code, name } }: { item: Currency }) {
    const isSelected = code === selectedCode;
    const codeFill = isSelected ? tints.teal.fill : colors.mutedFill;
    return (
      <Touchable
        role="radio"
        aria-label={`${name}, ${code}`}
        aria-checked={isSelected}
        onPress={() => onSelect(code)}
        style={[styles.row, { borderColor: colors.hairline }]}
      >
        <View style={[styles.code, { backgroundColor: codeFill }]}>
          <AppText variant="secondaryStrong" tint={isSelected ? 'teal' : undefined}>
            {code}
          </AppText>
        </View>
        <HighlightedText text={name} query={query} style={styles.name} />
        {isSelected && <Icon name="check" color="focus" />}
      </Touchable>
    );
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('settings.currency.search')} value={query} onChangeText={setQuery} />
      </View>
      {currencies.length === 0 ? (
        <EmptyState
          scene="noResults"
          title={t('settings.currency.emptyTitle')}
          message={t('settings.currency.emptyMessage')}
        />
      ) : (
        <VirtualList
          key={query}
          data={currencies}
          keyExtractor={({ code }) => code}
          renderItem={renderCurrency}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.content}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xxl },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  code: { minWidth: 52, alignItems: 'center', padding: 6, borderRadius: radii.pill },
  name: { flex: 1 },
});
