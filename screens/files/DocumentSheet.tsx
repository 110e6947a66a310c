import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ActionList } from '@/components/overlays/ActionList';
import { useFormatContext } from '@/contexts/FormatContext';
import type { MenuAction } from '@/contexts/OverlayContext';
import { useTheme } from '@/contexts/ThemeContext';
import { spacing } from '@/lib/design/metrics';
import type { FileInfo } from '@/services/fileStore/fileStore';

import { describeFile } from './describeFile';
import { FilePreviewBody } from './FilePreviewBody';
import { useFilePreview } from './useFilePreview';

interface DocumentSheetProps {
  file: FileInfo;
  title: string;
  actions: readonly MenuAction[];
  onClose(): void;
}

export function DocumentSheet({ file, title, actions, onClose }: DocumentSheetProps) {
  const { colors } = useTheme();
  const { preview } = useFilePreview('documents', file);
  const { detail } = describeFile(file, preview, useFormatContext());
  const isRefused = preview?.kind === 'refused';

  return (
    <>
      <View style={[styles.preview, { borderColor: colors.hairline }]}>
        <AppText variant="secondary" color="secondaryText">
          {detail}
        </AppText>
        {preview && <FilePreviewBody preview={preview} title={title} />}
      </View>
      <ActionList
        actions={actions.filter(({ key }) => !isRefused || key !== 'load')}
        onClose={onClose}
      />
    </>
  );
}

const styles = StyleSheet.create({
  preview: {
    gap: spacing.lg,
    marginTop: -spacing.xs,
    marginBottom: spacing.sm,
    marginHorizontal: spacing.gutter,
    paddingBottom: spacing.lg,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
});
