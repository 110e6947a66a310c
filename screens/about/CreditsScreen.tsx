import { useTranslation } from 'react-i18next';

import { ButtonRow } from '@/components/form/ButtonRow';
import { FormGroup } from '@/components/form/FormGroup';
import { FormScrollView } from '@/components/form/FormScrollView';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { useLinks } from '@/hooks/useLinks';
import { DATA_CREDITS } from '@/lib/places/dataCredits';

export function CreditsScreen() {
  const { t } = useTranslation();
  const { openWebAddress } = useLinks();
  return (
    <Screen>
      <ScreenHeader title={t('help.about.credits')} />
      <FormScrollView>
        <FormGroup footnote={t('help.about.creditsIntro')}>
          {DATA_CREDITS.map(({ name, subject, license, url }) => (
            <ButtonRow
              key={name}
              label={name}
              detail={`${t(`places.creditSubjects.${subject}`)} · ${license}`}
              onPress={() => openWebAddress(url)}
            />
          ))}
        </FormGroup>
      </FormScrollView>
    </Screen>
  );
}
