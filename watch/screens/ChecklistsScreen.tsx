import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import type { WatchPayload } from '@/lib/watch/protocol';

import { contentStyles, headerStyles, sharedStyles, type WatchShape } from './layout';
import { ListProgressRing } from './ListProgressRing';
import { getProgressText } from './statusText';
import { t } from './translation';

interface ChecklistsScreenProps {
  lists: readonly WatchPayload[];
  shape: WatchShape;
  statusText: string;
  onOpen(listId: string): void;
}

export function ChecklistsScreen({ lists, shape, statusText, onOpen }: ChecklistsScreenProps) {
  return (
    <ScrollView contentContainerStyle={contentStyles[shape]}>
      <View style={headerStyles[shape]}>
        <AppText variant="heading" role="heading" color="accentIcon">
          {t('watchApp.title')}
        </AppText>
      </View>
      {lists.map((list) => {
        const progress = getProgressText(list);
        return (
          <Touchable
            key={list.listId}
            aria-label={t('watchApp.listLabel', { name: list.name, progress })}
            onPress={() => onOpen(list.listId)}
            style={sharedStyles.row}
          >
            <ListProgressRing list={list} />
            <View style={sharedStyles.rowText}>
              <AppText variant="bodyStrong" numberOfLines={2} style={sharedStyles.rowTitle}>
                {list.name}
              </AppText>
              <AppText variant="captionStrong" color="secondaryText">
                {progress}
              </AppText>
            </View>
          </Touchable>
        );
      })}
      <AppText variant="captionStrong" color="secondaryText" style={sharedStyles.status}>
        {statusText}
      </AppText>
    </ScrollView>
  );
}
