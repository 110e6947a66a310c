import type { TFunction } from 'i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { MediaThumbnail } from '@/components/attachments/MediaThumbnail';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Pill } from '@/components/Pill';
import { Touchable } from '@/components/Touchable';
import { useFormatContext } from '@/contexts/FormatContext';
import { useOverlays } from '@/contexts/OverlayContext';
import { spacing } from '@/lib/design/metrics';
import type { PillDescription } from '@/lib/listTypes/rowDescription';
import { formatMediaSize } from '@/lib/media/describeMedia';
import type { MediaUsage } from '@/lib/media/mediaInventory';

import { MediaDetails } from './MediaDetails';

function describeUsage({ items, sources }: MediaUsage, t: TFunction): PillDescription {
  const [source] = sources;
  if (items.length > 0) return { text: t('media.usedBy', { count: items.length }), tint: 'teal' };
  if (source) return { text: t(`media.sources.${source}`), tint: 'blue' };
  return { text: t('media.unused'), tint: 'yellow' };
}

export function MediaRow({ usage }: { usage: MediaUsage }) {
  const context = useFormatContext();
  const { t } = context;
  const { showSheet } = useOverlays();
  const { media, isMissing } = usage;
  const detail = isMissing ? t('attachments.missing') : formatMediaSize(media, context);
  const pill = describeUsage(usage, t);

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={[media.displayName, detail, pill.text].join(', ')}
        onPress={() =>
          showSheet(media.displayName, (close) => <MediaDetails usage={usage} onClose={close} />)
        }
        style={styles.row}
      >
        <MediaThumbnail
          media={isMissing ? undefined : media}
          iconSize={28}
          style={styles.thumbnail}
        />
        <View style={styles.texts}>
          <AppText variant="cardTitle" numberOfLines={2}>
            {media.displayName}
          </AppText>
          <View style={styles.details}>
            <AppText variant="secondary" color="secondaryText">
              {detail}
            </AppText>
            <Pill text={pill.text} tint={pill.tint} />
          </View>
        </View>
        <Icon name="chevron-right" size={22} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  thumbnail: { width: 56, height: 56 },
  texts: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
