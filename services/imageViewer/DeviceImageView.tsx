import ImageViewing from 'react-native-image-viewing';

import type { ImageViewProps } from './imageViewer';

export default function DeviceImageView({
  uris,
  initialIndex,
  backgroundColor,
  renderHeader,
  onClose,
}: ImageViewProps) {
  return (
    <ImageViewing
      visible
      images={uris.map((uri) => ({ uri }))}
      imageIndex={initialIndex}
      backgroundColor={backgroundColor}
      HeaderComponent={({ imageIndex }) => renderHeader(imageIndex)}
      onRequestClose={onClose}
    />
  );
}
