import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { FormScrollView } from '@/components/form/FormScrollView';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { spacing } from '@/lib/design/metrics';
import type { ListContents } from '@/lib/files/listContents';
import type { ImportedFile, ImportOptions } from '@/lib/import/importTypes';

import { DestinationGroup } from './DestinationGroup';
import { FileSummaryCard } from './FileSummaryCard';
import { ItemPreview } from './ItemPreview';
import { NoticesGroup, RowErrorsGroup } from './MessageGroups';
import { QuestionsGroup } from './QuestionsGroup';
import { ColumnsGroup, FileSettingsGroup } from './ReadingGroups';
import { useDestination } from './useDestination';
import type { ReviewedFile } from './useFileReading';
import { useLoadAction } from './useLoadAction';

interface ReviewFormProps {
  file: ReviewedFile;
  result: ImportedFile;
  contents: ListContents;
  options: ImportOptions;
  onChangeOptions(changedOptions: ImportOptions): void;
  /** Present while the file is being read again, so that `result` is out of date. */
  readingPercent?: number;
}

export function ReviewForm({
  file,
  result,
  contents,
  options,
  onChangeOptions,
  readingPercent,
}: ReviewFormProps) {
  const { t } = useTranslation();
  const currentDestination = useDestination(contents);
  const { load, frozenDestination } = useLoadAction(file, contents, currentDestination);
  const destination = frozenDestination ?? currentDestination;
  const count = destination.itemsToLoad.length;
  const hasNothingToLoad =
    count === 0 && (destination.list !== undefined || result.errors.length > 0);

  function getLoadLabel(): string {
    if (readingPercent) return t('importReview.reading', { percent: readingPercent });
    if (hasNothingToLoad) return t('importReview.nothingToLoad');
    return t(destination.list ? 'importReview.append' : 'importReview.load', { count });
  }

  const optionProps = { result, options, onChangeOptions };
  return (
    <Screen
      bottomBar={
        <View style={styles.bar}>
          <Button
            label={getLoadLabel()}
            disabled={readingPercent !== undefined || !destination.isReady || hasNothingToLoad}
            onPress={load}
          />
        </View>
      }
    >
      <ScreenHeader title={t('importReview.title')} subtitle={file.fileName} />
      <FormScrollView>
        <FileSummaryCard
          contents={contents}
          name={destination.name}
          errorCount={result.errors.length}
        />
        <QuestionsGroup {...optionProps} />
        <RowErrorsGroup errors={result.errors} />
        <ItemPreview contents={contents} duplicateIds={destination.duplicateIds} />
        <DestinationGroup {...optionProps} contents={contents} destination={destination} />
        <NoticesGroup notices={result.notices} />
        <ColumnsGroup {...optionProps} />
        <FileSettingsGroup {...optionProps} />
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
