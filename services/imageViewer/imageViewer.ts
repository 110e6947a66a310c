import type { ComponentType, ReactNode } from 'react';

export interface ImageViewProps {
  uris: readonly string[];
  initialIndex: number;
  backgroundColor: string;
  /** Drawn over the top edge of the image at `index`. */
  renderHeader(index: number): ReactNode;
  onClose(): void;
}

export interface ImageViewer {
  /** Fills the screen, pages through the images and zooms. It may suspend. */
  View: ComponentType<ImageViewProps>;
}
