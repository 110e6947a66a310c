import type { ListTypeDefinition } from './listTypeDefinition';

type CountName = 'contact' | 'business' | 'diaryEntry' | 'question' | 'waypoint' | 'record';

export function createCountSummarizer(countName: CountName): ListTypeDefinition['summarize'] {
  return ({ activeCount = 0 }, _list, { t }) => ({
    text: t(`listTypes.summary.${countName}Count`, { count: activeCount }),
  });
}
