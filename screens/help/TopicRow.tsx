import { View } from 'react-native';

import { rowStyles } from '@/components/form/rowStyles';
import { HighlightedText } from '@/components/HighlightedText';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Touchable } from '@/components/Touchable';
import { useNavigator } from '@/hooks/useNavigator';
import type { HelpTopic } from '@/lib/help/helpTopics';

export function TopicRow({ topic, query }: { topic: HelpTopic; query: string }) {
  const { openHelp } = useNavigator();
  return (
    <Touchable
      aria-label={topic.title}
      accessibilityHint={topic.summary}
      onPress={() => openHelp(topic.id)}
      style={rowStyles.row}
    >
      <IconTile icon={topic.icon} tint={topic.tint} size={36} />
      <View style={rowStyles.text}>
        <HighlightedText text={topic.title} query={query} />
        <HighlightedText
          text={topic.summary}
          query={query}
          variant="secondary"
          color="secondaryText"
        />
      </View>
      <Icon name="chevron-right" size={22} />
    </Touchable>
  );
}
