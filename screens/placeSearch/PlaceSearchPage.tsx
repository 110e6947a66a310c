import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormGroup } from '@/components/form/FormGroup';
import { FormScrollView } from '@/components/form/FormScrollView';
import { EmptyState } from '@/components/screen/EmptyState';
import { LoadingState } from '@/components/screen/LoadingState';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { SearchField } from '@/components/SearchField';
import { useIsOnline } from '@/hooks/useIsOnline';
import { spacing } from '@/lib/design/metrics';
import { DATA_CREDITS } from '@/lib/places/dataCredits';
import type { Place } from '@/lib/places/place';

import { PlaceRow } from './PlaceRow';
import { usePlaceResults, type PlaceResults } from './usePlaceResults';

const CREDITED_SOURCES = DATA_CREDITS.filter(({ subject }) => subject !== 'map')
  .map(({ name, license }) => `${name} (${license})`)
  .join(', ');

interface PlaceSearchPageProps {
  initialQuery: string;
  onPick(place: Place): void;
  onClose(): void;
}

export function PlaceSearchPage({ initialQuery, onPick, onClose }: PlaceSearchPageProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState(initialQuery);
  const { results, retry } = usePlaceResults(query);
  const isOnline = useIsOnline();

  return (
    <Screen>
      <ScreenHeader title={t('places.title')} onClose={onClose} />
      <View style={styles.searchArea}>
        <SearchField
          autoFocus
          label={t('places.searchLabel')}
          value={query}
          onChangeText={setQuery}
        />
        {!isOnline && results.status !== 'failed' && (
          <Banner
            icon="wifi-off"
            title={t('places.noConnection')}
            message={t('places.offlineMessage')}
          />
        )}
      </View>
      {results.status === 'found' && results.places.length > 0 ? (
        <FormScrollView key={results.query}>
          <FormGroup footnote={t('places.credits', { sources: CREDITED_SOURCES })}>
            {results.places.map((place) => (
              <PlaceRow key={place.id} place={place} onPress={() => onPick(place)} />
            ))}
          </FormGroup>
        </FormScrollView>
      ) : (
        <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.stateArea}>
          <NoPlacesState status={results.status} onRetry={retry} />
        </KeyboardAvoidingView>
      )}
    </Screen>
  );
}

function NoPlacesState({ status, onRetry }: Pick<PlaceResults, 'status'> & { onRetry(): void }) {
  const { t } = useTranslation();
  switch (status) {
    case 'idle':
      return (
        <EmptyState
          scene="places"
          title={t('places.introTitle')}
          message={t('places.introMessage')}
        />
      );
    case 'loading':
      return <LoadingState />;
    case 'found':
      return (
        <EmptyState
          scene="noResults"
          title={t('places.noResults')}
          message={t('places.noResultsMessage')}
        />
      );
    case 'failed':
      return (
        <EmptyState
          scene="offline"
          title={t('places.noConnection')}
          message={t('places.loadFailedMessage')}
        >
          <Button label={t('common.tryAgain')} onPress={onRetry} />
        </EmptyState>
      );
  }
}

const styles = StyleSheet.create({
  searchArea: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  stateArea: { flex: 1 },
});
