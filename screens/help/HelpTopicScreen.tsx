import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormGroup } from '@/components/form/FormGroup';
import { FormScrollView } from '@/components/form/FormScrollView';
import { ListPreview } from '@/components/ListPreview';
import { MascotScene, PlacardScene, type SceneName } from '@/components/mascot/MascotScene';
import { NotFoundScreen } from '@/components/screen/NotFoundScreen';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { getHelpTopics, type HelpTopicId } from '@/lib/help/helpTopics';
import { createList } from '@/lib/lists/createList';

import { HelpText } from './HelpText';

/** A topic without an entry shows its icon on the mascot's placard. */
const SCENES_BY_TOPIC_ID: Partial<Record<HelpTopicId, SceneName>> = {
  gettingStarted: 'noLists',
  gestures: 'gestures',
  listOptions: 'listOptions',
  threeStates: 'threeStates',
  search: 'noResults',
  today: 'reminders',
  attachments: 'attachments',
  places: 'map',
  watch: 'watch',
  tablets: 'tablets',
  files: 'spreadsheet',
  backups: 'backups',
  privacy: 'privacy',
  outline: 'outlines',
};

export function HelpTopicScreen() {
  const { t } = useTranslation();
  const { topicId } = useLocalSearchParams<{ topicId: string }>();
  const topic = getHelpTopics(t).find(({ id }) => id === topicId);
  if (!topic) return <NotFoundScreen />;

  const { id, title, summary, icon, tint, html, listType } = topic;
  const sceneName = SCENES_BY_TOPIC_ID[id];
  return (
    <Screen>
      <ScreenHeader title={title} subtitle={summary} />
      <FormScrollView>
        <View style={styles.illustration}>
          {sceneName ? <MascotScene name={sceneName} /> : <PlacardScene icon={icon} tint={tint} />}
        </View>
        <HelpText html={html} />
        {listType && (
          <FormGroup title={t('help.example')}>
            <ListPreview
              list={createList({ id, name: title, type: listType, order: 0, createdAt: '' })}
              background="card"
            />
          </FormGroup>
        )}
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center' },
});
