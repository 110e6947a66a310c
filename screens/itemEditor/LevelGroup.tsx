import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/design/metrics';
import { ChipGroup } from '@/components/ChipGroup';
import { FormGroup } from '@/components/form/FormGroup';
import { FormRow } from '@/components/form/FormRow';
import { useAppStore } from '@/contexts/StoreContext';
import { getEditorLevelRefusal, type EditorTarget } from '@/lib/itemForm/editedItem';
import type { ItemFormValues } from '@/lib/itemForm/itemFormValues';
import { OUTLINE_LEVELS, type OutlineLevel } from '@/lib/model/item';
import type { LevelRefusal } from '@/lib/outline/changeLevel';
import { getItemSource } from '@/stores/actions/itemEditor';

export function LevelGroup({ target }: { target: EditorTarget }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const [refusal, setRefusal] = useState<LevelRefusal>();
  const {
    field: { value: level, onChange },
  } = useController<ItemFormValues, 'level'>({ name: 'level' });

  function selectLevel(nextLevel: OutlineLevel) {
    const nextRefusal = getEditorLevelRefusal(getItemSource(store), target, nextLevel);
    setRefusal(nextRefusal);
    if (nextRefusal) store.services.haptics.play('refusal');
    else onChange(nextLevel);
  }

  return (
    <FormGroup>
      <FormRow
        label={t('itemEditor.level')}
        error={refusal && t(`listDetail.levelRefusals.${refusal}`)}
      >
        <View style={styles.chips}>
          <ChipGroup
            label={t('itemEditor.level')}
            options={OUTLINE_LEVELS.map((value) => ({
              value,
              label: t('itemEditor.levelOption', { level: value }),
              text: String(value),
            }))}
            value={level}
            onChange={selectLevel}
          />
        </View>
      </FormRow>
    </FormGroup>
  );
}

const styles = StyleSheet.create({
  chips: { flex: 1, paddingVertical: spacing.md },
});
