import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { SwipeableRow } from '@/components/SwipeableRow';
import { Touchable } from '@/components/Touchable';
import { useFormatContext } from '@/contexts/FormatContext';
import { useOverlays } from '@/contexts/OverlayContext';
import { radii, spacing } from '@/lib/design/metrics';
import type { FileInfo } from '@/services/fileStore/fileStore';

import { describeDocument } from './describeFile';
import { DocumentSheet } from './DocumentSheet';
import { FileHeading } from './FileHeading';
import { useDocumentActions } from './useDocumentActions';

export function DocumentRow({ file }: { file: FileInfo }) {
  const { showSheet } = useOverlays();
  const description = describeDocument(file, useFormatContext());
  const actions = useDocumentActions(file.fileName);
  const showPreview = () =>
    showSheet(description.title, (close) => (
      <DocumentSheet file={file} title={description.title} actions={actions} onClose={close} />
    ));

  return (
    <SwipeableRow
      subjectId={file.fileName}
      title={description.title}
      actions={actions}
      borderRadius={radii.card}
    >
      {(actionProps) => (
        <Card>
          <Touchable
            {...actionProps}
            aria-label={`${description.title}, ${description.detail}`}
            onPress={showPreview}
            style={styles.row}
          >
            <FileHeading {...description} />
          </Touchable>
        </Card>
      )}
    </SwipeableRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
});
