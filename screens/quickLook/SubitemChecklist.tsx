import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { CheckMark } from '@/components/CheckMark';
import { ButtonRow } from '@/components/form/ButtonRow';
import { FormGroup } from '@/components/form/FormGroup';
import { rowStyles } from '@/components/form/rowStyles';
import { Touchable } from '@/components/Touchable';
import { useAppStore } from '@/contexts/StoreContext';
import { useRowLimit } from '@/hooks/useRowLimit';
import type { SubitemStyle } from '@/lib/listTypes/listTypeDefinition';
import type { Item } from '@/lib/model/item';
import { toggleSubitem } from '@/stores/actions/itemRow';

export function SubitemChecklist({
  item,
  subitemStyle,
}: {
  item: Item;
  subitemStyle: SubitemStyle;
}) {
  const { t } = useTranslation();
  const store = useAppStore();
  const { rowLimit, showMoreRows } = useRowLimit();
  const { subitems } = item;
  const title = t('quickLook.subitemProgress', {
    title: t(`itemEditor.subitems.${subitemStyle}.title`),
    doneCount: subitems.filter(({ done }) => done).length,
    totalCount: subitems.length,
  });

  return (
    <FormGroup title={title}>
      {subitems.slice(0, rowLimit).map(({ id, text, done }, index) => (
        <Touchable
          key={id}
          role="checkbox"
          aria-label={text}
          aria-checked={done}
          onPress={() => void toggleSubitem(store, item, id)}
          style={rowStyles.row}
        >
          <CheckMark state={done ? 'completed' : 'normal'} size={22} />
          {subitemStyle === 'steps' && (
            <AppText variant="amount" color="secondaryText">
              {index + 1}
            </AppText>
          )}
          <AppText
            color={done ? 'secondaryText' : 'text'}
            style={[rowStyles.text, done && styles.doneText]}
          >
            {text}
          </AppText>
        </Touchable>
      ))}
      {subitems.length > rowLimit && (
        <ButtonRow
          variant="action"
          icon="chevron-down"
          label={t('itemEditor.subitems.showMore', { count: subitems.length - rowLimit })}
          onPress={showMoreRows}
        />
      )}
    </FormGroup>
  );
}

const styles = StyleSheet.create({
  doneText: { textDecorationLine: 'line-through' },
});
