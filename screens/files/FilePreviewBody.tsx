import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { useIsLargeText } from '@/contexts/LargeTextContext';
import { spacing } from '@/lib/design/metrics';
import type { FileSummary } from '@/lib/files/openedFile';
import type { FilePreview } from '@/stores/actions/previewFile';

import { getOnlyList } from './describeFile';

const INITIAL_LIST_COUNT = 6;
const LIST_COUNT_STEP = 50;

interface FilePreviewBodyProps {
  preview: FilePreview;
  /** The title above the body. A single list of this name is not repeated. */
  title: string;
}

export function FilePreviewBody({ preview, title }: FilePreviewBodyProps) {
  const { t } = useTranslation();
  switch (preview.kind) {
    case 'appFile': {
      const { lists, missingAttachmentCount: count } = preview.summary;
      const showsLists = lists.length > 0 && getOnlyList(preview.summary)?.list.name !== title;
      return (
        <>
          {showsLists && <FileLists lists={lists} />}
          {count > 0 && <Banner message={t('files.preview.missingAttachments', { count })} />}
        </>
      );
    }
    case 'encrypted':
      return <Banner tint="purple" icon="key-outline" message={t('files.preview.needsKey')} />;
    case 'refused':
      return <Banner tint="red" icon="alert-circle-outline" message={preview.message} />;
    case 'text': {
      const { firstProblem: message, problemCount } = preview.summary;
      if (!message) return null;
      const count = problemCount - 1;
      return (
        <Banner
          message={count > 0 ? t('files.preview.moreProblems', { message, count }) : message}
        />
      );
    }
  }
}

interface FileListsProps extends Pick<FileSummary, 'lists'> {
  /** The number of lists above "Show more". */
  initialCount?: number;
}

export function FileLists({ lists, initialCount = INITIAL_LIST_COUNT }: FileListsProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const [shownCount, setShownCount] = useState(initialCount);
  const hiddenCount = lists.length - shownCount;

  return (
    <View style={styles.lists}>
      {lists.slice(0, shownCount).map(({ list, itemCount }) => (
        <View key={list.id} accessible style={styles.row}>
          <View style={styles.tile}>
            <IconTile icon={list.icon} tint={list.tint} size={28} />
          </View>
          <View style={[styles.texts, !isLargeText && styles.row]}>
            <AppText numberOfLines={2} style={!isLargeText && styles.texts}>
              {list.name}
            </AppText>
            <AppText variant="secondary" color="secondaryText">
              {t('common.itemCount', { count: itemCount })}
            </AppText>
          </View>
        </View>
      ))}
      {hiddenCount > 0 && (
        <Button
          label={t('files.preview.showMore', { count: Math.min(hiddenCount, LIST_COUNT_STEP) })}
          variant="link"
          onPress={() => setShownCount(shownCount + LIST_COUNT_STEP)}
          style={styles.showMore}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lists: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  // As wide as the heading's tile, so that the names line up with its title.
  tile: { width: 44, alignItems: 'center' },
  showMore: { marginVertical: -spacing.sm },
  texts: { flex: 1 },
});
