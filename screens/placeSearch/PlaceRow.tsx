import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { rowStyles } from '@/components/form/rowStyles';
import { IconTile } from '@/components/IconTile';
import { Touchable } from '@/components/Touchable';
import type { IconName } from '@/lib/design/iconName';
import { spacing } from '@/lib/design/metrics';
import type { TintName } from '@/lib/design/theme';
import type { Place, PlaceKind } from '@/lib/places/place';

const KIND_STYLES: Record<PlaceKind, { icon: IconName; tint: TintName }> = {
  town: { icon: 'map-marker-outline', tint: 'green' },
  airport: { icon: 'airplane', tint: 'blue' },
  business: { icon: 'storefront-outline', tint: 'yellow' },
  encyclopedia: { icon: 'book-open-variant-outline', tint: 'purple' },
};

export function PlaceRow({ place, onPress }: { place: Place; onPress(): void }) {
  const { t } = useTranslation();
  const { name, kind, description } = place;
  const { icon, tint } = KIND_STYLES[kind];
  const kindLabel = t(`places.kinds.${kind}`);

  return (
    <Touchable
      aria-label={[name, kindLabel, description].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[rowStyles.row, styles.row]}
    >
      <IconTile icon={icon} tint={tint} size={40} />
      <View style={rowStyles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="secondary" color="secondaryText" numberOfLines={2}>
          <AppText variant="secondaryStrong" tint={tint}>
            {kindLabel}
          </AppText>
          {description ? ` · ${description}` : null}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
