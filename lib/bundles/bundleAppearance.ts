import type { IconName } from '@/lib/design/iconName';
import type { TintName } from '@/lib/design/theme';

export const BUNDLE_ICON: IconName = 'folder-multiple-outline';
export const BUNDLE_TINT: TintName = 'teal';
