import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/screen/EmptyState';
import { LoadingState } from '@/components/screen/LoadingState';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { useNavigator } from '@/hooks/useNavigator';
import type { ImportOptions } from '@/lib/import/importTypes';

import { ReviewForm } from './ReviewForm';
import { useFileReading, type ReadingOutcome, type ReviewedFile } from './useFileReading';

export function ImportReviewScreen() {
  const { t } = useTranslation();
  const { goBack } = useNavigator();
  const { fileName = '', directory } = useLocalSearchParams<{
    fileName?: string;
    directory?: string;
  }>();
  const file: ReviewedFile = {
    fileName,
    directory: directory === 'documents' ? directory : 'inbox',
  };
  const [options, setOptions] = useState<ImportOptions>({});
  const { outcome, isReading, percent } = useFileReading(file, options);

  const contents = outcome?.status === 'read' ? outcome.lists[0] : undefined;
  if (outcome?.status === 'read' && contents) {
    return (
      <ReviewForm
        file={file}
        result={outcome}
        contents={contents}
        options={options}
        onChangeOptions={(changedOptions) => setOptions({ ...options, ...changedOptions })}
        readingPercent={isReading ? percent : undefined}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('importReview.title')} subtitle={fileName} />
      {outcome && !isReading ? (
        <UnreadableState
          outcome={outcome}
          hasChangedOptions={Object.keys(options).length > 0}
          onReadAgain={() => setOptions({})}
        />
      ) : percent > 0 ? (
        <EmptyState scene="spreadsheet" title={t('importReview.reading', { percent })}>
          <Button variant="secondary" label={t('common.cancel')} onPress={goBack} />
        </EmptyState>
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}

interface UnreadableStateProps {
  outcome: ReadingOutcome;
  hasChangedOptions: boolean;
  onReadAgain(): void;
}

function UnreadableState({ outcome, hasChangedOptions, onReadAgain }: UnreadableStateProps) {
  const { t } = useTranslation();
  const { goBack } = useNavigator();
  const backButton = <Button label={t('importReview.goBack')} onPress={goBack} />;

  if (outcome.status === 'missing') {
    return (
      <EmptyState
        scene="notFound"
        title={t('importReview.missing.title')}
        message={t('importReview.missing.message')}
      >
        {backButton}
      </EmptyState>
    );
  }
  const isRefused = outcome.status === 'refused';
  return (
    <EmptyState
      scene="error"
      title={t('importReview.unreadable.title')}
      message={isRefused ? outcome.message : t('importReview.unreadable.message')}
    >
      {isRefused && !hasChangedOptions ? (
        backButton
      ) : (
        <Button
          label={t(isRefused ? 'importReview.resetOptions' : 'common.tryAgain')}
          onPress={onReadAgain}
        />
      )}
    </EmptyState>
  );
}
