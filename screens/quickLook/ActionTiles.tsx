import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useLinks } from '@/hooks/useLinks';
import { spacing } from '@/lib/design/metrics';
import { getFieldValue } from '@/lib/fields/fieldAccess';
import type { FieldDefinition, FieldKindId } from '@/lib/fields/fieldDefinition';
import { coordinateKind } from '@/lib/fields/kinds/coordinateKind';
import type { Item } from '@/lib/model/item';

/** The width of the longest label at the default text size. */
const MIN_TILE_WIDTH = 64;

const TILE_ICONS = {
  call: 'phone-outline',
  email: 'email-outline',
  directions: 'directions',
  map: 'map-outline',
  website: 'web',
} as const;

/** One tile for each thing that the item's first phone number, address and so on can open. */
export function ActionTiles({ item, fields }: { item: Item; fields: readonly FieldDefinition[] }) {
  const { t } = useTranslation();
  const links = useLinks();
  const { fontScale } = useWindowDimensions();

  const findValue = (kind: FieldKindId) =>
    fields
      .filter((field) => field.kind === kind)
      .map((field) => getFieldValue(item, field))
      .find((value) => value !== undefined);
  const phone = findValue('phone')?.toString();
  const email = findValue('email')?.toString();
  const url = findValue('url')?.toString();
  const address = findValue('address')?.toString();
  const location = findValue('coordinate');
  const coordinate = location && coordinateKind.isValue(location) ? location : undefined;
  const mapTarget = { coordinate, address, title: item.title };

  const tiles: { key: keyof typeof TILE_ICONS; open(): void }[] = [];
  if (phone) tiles.push({ key: 'call', open: () => links.dialPhone(phone) });
  if (email) tiles.push({ key: 'email', open: () => links.composeEmail(email) });
  if (coordinate || address) {
    tiles.push({ key: 'directions', open: () => links.openDirections(mapTarget) });
    tiles.push({ key: 'map', open: () => links.openMap(mapTarget) });
  }
  if (url) tiles.push({ key: 'website', open: () => links.openWebAddress(url) });
  if (tiles.length === 0) return null;

  return (
    <View style={styles.tiles}>
      {tiles.map(({ key, open }) => (
        <Touchable
          key={key}
          aria-label={t(`quickLook.actions.${key}`)}
          onPress={open}
          style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
        >
          <Card style={styles.card}>
            <Icon name={TILE_ICONS[key]} color="link" />
            <AppText variant="captionStrong" color="link">
              {t(`quickLook.actions.${key}`)}
            </AppText>
          </Card>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1 },
  card: { alignItems: 'center', gap: 2, paddingVertical: spacing.md },
});
