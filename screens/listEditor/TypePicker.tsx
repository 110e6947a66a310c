import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { PickerOverlay } from '@/components/overlays/PickerOverlay';
import { Touchable } from '@/components/Touchable';
import { useOverlays } from '@/contexts/OverlayContext';
import { useTheme } from '@/contexts/ThemeContext';
import { radii, spacing } from '@/lib/design/metrics';
import type { ListTypeDefinition } from '@/lib/listTypes/listTypeDefinition';
import { listTypes } from '@/lib/listTypes/listTypes';
import type { ListTypeId } from '@/lib/model/list';

const PICKER_GROUPS = ['basics', 'travel', 'money', 'people', 'reference'] as const;
/** In a narrower window, or with larger text, the longest type name needs a row to itself. */
const MIN_TWO_COLUMN_WIDTH = 370;

interface TypePickerOptions {
  selectedType?: ListTypeId;
  onSelect(type: ListTypeId): void;
}

/** Returns a function that shows every list type above the current screen. */
export function useTypePicker() {
  const { showOverlay } = useOverlays();
  return (options: TypePickerOptions) =>
    showOverlay((close) => <TypePicker {...options} onClose={close} />);
}

function TypePicker({ selectedType, onSelect, onClose }: TypePickerOptions & { onClose(): void }) {
  const { t } = useTranslation();
  return (
    <PickerOverlay title={t('listEditor.typePicker.title')} onClose={onClose}>
      <ScrollView role="radiogroup" contentContainerStyle={styles.content}>
        {PICKER_GROUPS.map((group) => (
          <View key={group}>
            <AppText variant="groupLabel" color="secondaryText" role="heading" style={styles.title}>
              {t(`listEditor.typePicker.${group}`)}
            </AppText>
            <View style={styles.grid}>
              {Object.values(listTypes)
                .filter(({ pickerGroup }) => pickerGroup === group)
                .map((definition) => (
                  <TypeCard
                    key={definition.id}
                    definition={definition}
                    isSelected={definition.id === selectedType}
                    onPress={() => {
                      onClose();
                      onSelect(definition.id);
                    }}
                  />
                ))}
            </View>
          </View>
        ))}
      </ScrollView>
    </PickerOverlay>
  );
}

interface TypeCardProps {
  definition: ListTypeDefinition;
  isSelected: boolean;
  onPress(): void;
}

function TypeCard({ definition: { id, defaultOptions }, isSelected, onPress }: TypeCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns = width / fontScale >= MIN_TWO_COLUMN_WIDTH;

  return (
    <View style={[styles.cell, { width: hasTwoColumns ? '50%' : '100%' }]}>
      <Card style={styles.card}>
        <Touchable
          role="radio"
          aria-label={t(`listTypes.${id}.name`)}
          aria-checked={isSelected}
          accessibilityHint={t(`listTypes.${id}.tagline`)}
          onPress={onPress}
          style={[styles.button, { borderColor: isSelected ? colors.focus : colors.card }]}
        >
          <IconTile icon={defaultOptions.icon} tint={defaultOptions.tint} size={38} />
          <View style={styles.texts}>
            <AppText variant="tileTitle">{t(`listTypes.${id}.name`)}</AppText>
            <AppText variant="caption" color="secondaryText">
              {t(`listTypes.${id}.tagline`)}
            </AppText>
          </View>
        </Touchable>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xxl },
  title: { marginTop: spacing.md, marginBottom: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
  cell: { padding: spacing.xs },
  card: { flexGrow: 1 },
  button: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingEnd: 2,
    borderWidth: 2,
    borderRadius: radii.card,
  },
  texts: { flex: 1 },
});
