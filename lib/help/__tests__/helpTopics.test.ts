import { t } from '@/locales/i18n';

import { getHelpTopics, searchHelpTopics } from '../helpTopics';

function searchIds(query: string) {
  return searchHelpTopics(getHelpTopics(t), query).map(({ id }) => id);
}

test('a word in a title ranks its topic above topics that only mention it', () => {
  expect(searchIds('BACKUP')[0]).toBe('backups');
});

test('several words find the topics that contain all of them', () => {
  expect(searchIds('snooze hour')).toEqual(['today']);
});

test('the markup of a topic is not searched', () => {
  expect(searchIds('<li>')).toEqual([]);
});
