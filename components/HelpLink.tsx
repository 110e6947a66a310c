import { useTranslation } from 'react-i18next';

import { useNavigator } from '@/hooks/useNavigator';
import { getHelpTitle, type HelpTopicId } from '@/lib/help/helpTopics';

import { Button } from './Button';

/** Leads from an editor or an empty state to its help topic. */
export function HelpLink({ topicId }: { topicId: HelpTopicId }) {
  const { t } = useTranslation();
  const { openHelp } = useNavigator();
  return (
    <Button
      variant="quietLink"
      icon="help-circle-outline"
      label={t('help.link', { title: getHelpTitle(topicId, t) })}
      onPress={() => openHelp(topicId)}
    />
  );
}
