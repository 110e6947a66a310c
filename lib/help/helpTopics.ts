import type { TFunction } from 'i18next';

import type { IconName } from '@/lib/design/iconName';
import type { TintName } from '@/lib/design/theme';
import { listTypes } from '@/lib/listTypes/listTypes';
import { LIST_TYPE_IDS, type ListTypeId } from '@/lib/model/list';
import { normalizeQuery, normalizeSearchText } from '@/lib/search/normalizeSearchText';

export const HELP_GROUPS = ['basics', 'features', 'data', 'listTypes'] as const;

const GENERAL_TOPICS = [
  { id: 'gettingStarted', group: 'basics', icon: 'flag-outline', tint: 'yellow' },
  { id: 'gestures', group: 'basics', icon: 'gesture-swipe-horizontal', tint: 'purple' },
  { id: 'listOptions', group: 'basics', icon: 'tune-variant', tint: 'green' },
  { id: 'threeStates', group: 'basics', icon: 'minus-box-outline', tint: 'blue' },
  { id: 'search', group: 'basics', icon: 'magnify', tint: 'teal' },
  { id: 'today', group: 'features', icon: 'bell-outline', tint: 'blue' },
  { id: 'attachments', group: 'features', icon: 'paperclip', tint: 'red' },
  { id: 'places', group: 'features', icon: 'map-marker-outline', tint: 'green' },
  { id: 'watch', group: 'features', icon: 'watch', tint: 'purple' },
  { id: 'tablets', group: 'features', icon: 'tablet', tint: 'yellow' },
  { id: 'files', group: 'data', icon: 'file-table-outline', tint: 'green' },
  { id: 'backups', group: 'data', icon: 'cloud-upload-outline', tint: 'teal' },
  { id: 'privacy', group: 'data', icon: 'shield-lock-outline', tint: 'blue' },
] as const;

export type GeneralTopicId = (typeof GENERAL_TOPICS)[number]['id'];
export type HelpTopicId = GeneralTopicId | ListTypeId;

export interface HelpTopic {
  id: HelpTopicId;
  group: (typeof HELP_GROUPS)[number];
  icon: IconName;
  tint: TintName;
  title: string;
  summary: string;
  html: string;
  listType?: ListTypeId;
}

export function getHelpTitle(topicId: HelpTopicId, t: TFunction): string {
  return isListTypeId(topicId) ? t(`listTypes.${topicId}.name`) : t(`helpTopics.${topicId}.title`);
}

function isListTypeId(topicId: HelpTopicId): topicId is ListTypeId {
  return topicId in listTypes;
}

export function getHelpTopics(t: TFunction): HelpTopic[] {
  const generalTopics = GENERAL_TOPICS.map((topic) => ({
    ...topic,
    title: getHelpTitle(topic.id, t),
    summary: t(`helpTopics.${topic.id}.summary`),
    html: t(`helpTopics.${topic.id}.body`),
  }));
  const typeTopics = LIST_TYPE_IDS.map((id) => ({
    id,
    listType: id,
    group: 'listTypes' as const,
    icon: listTypes[id].defaultOptions.icon,
    tint: listTypes[id].defaultOptions.tint,
    title: getHelpTitle(id, t),
    summary: t(`listTypes.${id}.tagline`),
    html: t(`helpListTypes.${id}`),
  }));
  return [...generalTopics, ...typeTopics];
}

/** The topics that contain every word of `query`. Those that have them in their heading are first. */
export function searchHelpTopics(topics: readonly HelpTopic[], query: string): HelpTopic[] {
  const words = normalizeQuery(query).split(/\s+/);
  const containsWords = (text: string) => {
    const normalizedText = normalizeSearchText(text);
    return words.every((word) => normalizedText.includes(word));
  };
  const getHeading = ({ title, summary }: HelpTopic) => `${title} ${summary}`;

  const headingMatches = topics.filter((topic) => containsWords(getHeading(topic)));
  const bodyMatches = topics.filter(
    (topic) =>
      !headingMatches.includes(topic) &&
      containsWords(`${getHeading(topic)} ${topic.html.replace(/<[^>]+>/g, '')}`),
  );
  return [...headingMatches, ...bodyMatches];
}
