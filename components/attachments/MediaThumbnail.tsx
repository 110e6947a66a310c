import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { radii, spacing } from '@/lib/design/metrics';
import { MEDIA_APPEARANCES } from '@/lib/media/describeMedia';
import type { Media } from '@/lib/model/media';

import { AppText } from '../AppText';
import { Icon } from '../Icon';

interface MediaThumbnailProps {
  /** Without it, the thumbnail shows that the file is missing. */
  media?: Media;
  iconSize?: number;
  /** Shown below the icon, and not on a photo. */
  caption?: string;
  /** Must give the thumbnail its size. */
  style: StyleProp<ViewStyle>;
}

export function MediaThumbnail({ media, iconSize = 24, caption, style }: MediaThumbnailProps) {
  const { fileStore } = useServices();
  const { tints } = useTheme();
  // A recycled list row gets other media, so a flag would mark the wrong photo.
  const [unreadableId, setUnreadableId] = useState<string>();
  const kind = media && media.id !== unreadableId ? media.kind : 'missing';
  const { icon, tint } = MEDIA_APPEARANCES[kind];

  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: tints[tint].fill }, style]}>
      {media && kind === 'image' ? (
        <Image
          alt=""
          source={{ uri: fileStore.getUri('media', media.fileName) }}
          recyclingKey={media.id}
          cachePolicy="memory"
          onError={() => setUnreadableId(media.id)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <>
          <Icon name={icon} tint={tint} size={iconSize} />
          {caption ? (
            <AppText
              variant="captionStrong"
              tint={tint}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={styles.caption}
            >
              {caption}
            </AppText>
          ) : null}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.input,
    borderCurve: 'continuous',
  },
  caption: { maxWidth: '100%', paddingHorizontal: spacing.sm },
});
