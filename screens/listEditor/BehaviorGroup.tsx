import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormGroup } from '@/components/form/FormGroup';
import { SwitchRow } from '@/components/form/SwitchRow';
import type { ListFormValues } from '@/lib/lists/listForm';
import type { List } from '@/lib/model/list';

export function BehaviorGroup({ list }: { list: List }) {
  const { t } = useTranslation();
  const { setValue } = useFormContext<ListFormValues>();

  // Only a three-state list has inactive items to hide, so each switch may move the other.
  function changeThreeState(isOn: boolean) {
    setValue('threeState', isOn);
    if (!isOn) setValue('hideInactive', false);
  }
  function changeHideInactive(isOn: boolean) {
    setValue('hideInactive', isOn);
    if (isOn) setValue('threeState', true);
  }

  return (
    <FormGroup title={t('listEditor.behavior.title')}>
      <SwitchRow
        label={t('listEditor.behavior.threeState')}
        detail={t('listEditor.behavior.threeStateDetail')}
        value={list.threeState}
        onChange={changeThreeState}
      />
      <SwitchRow
        label={t('listEditor.behavior.hideInactive')}
        value={list.hideInactive}
        onChange={changeHideInactive}
      />
      <SwitchRow
        label={t('listEditor.behavior.completedSection')}
        value={list.completedSection}
        onChange={(isOn) => setValue('completedSection', isOn)}
      />
    </FormGroup>
  );
}
