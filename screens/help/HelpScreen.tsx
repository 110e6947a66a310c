import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormGroup } from '@/components/form/FormGroup';
import { FormScrollView } from '@/components/form/FormScrollView';
import { EmptyState } from '@/components/screen/EmptyState';
import { Screen } from '@/components/screen/Screen';
import { TabHeader } from '@/components/screen/TabHeader';
import { SearchField } from '@/components/SearchField';
import { spacing } from '@/lib/design/metrics';
import {
  getHelpTopics,
  HELP_GROUPS,
  searchHelpTopics,
  type HelpTopic,
} from '@/lib/help/helpTopics';

import { TopicRow } from './TopicRow';

export function HelpScreen() {
  const { t } = useTranslation();
  const topics = useMemo(() => getHelpTopics(t), [t]);
  const [query, setQuery] = useState('');
  const matches = query.trim() ? searchHelpTopics(topics, query) : undefined;

  const renderRow = (topic: HelpTopic) => <TopicRow key={topic.id} topic={topic} query={query} />;

  return (
    <Screen isTab>
      <TabHeader title={t('common.tabs.help')} />
      <View style={styles.search}>
        <SearchField label={t('help.search')} value={query} onChangeText={setQuery} />
      </View>
      {matches?.length === 0 ? (
        <EmptyState
          scene="noResults"
          title={t('help.noResultsTitle')}
          message={t('help.noResultsMessage')}
        />
      ) : (
        <FormScrollView>
          {matches ? (
            <FormGroup>{matches.map(renderRow)}</FormGroup>
          ) : (
            HELP_GROUPS.map((group) => (
              <FormGroup key={group} title={t(`help.groups.${group}`)}>
                {topics.filter((topic) => topic.group === group).map(renderRow)}
              </FormGroup>
            ))
          )}
        </FormScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
