import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { CheckMark } from '@/components/CheckMark';
import { RowInput } from '@/components/fields/RowInput';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import { sizes, spacing } from '@/lib/design/metrics';
import type { ItemFormValues } from '@/lib/itemForm/itemFormValues';
import type { SubitemStyle } from '@/lib/listTypes/listTypeDefinition';

import { SubitemHandle } from './SubitemHandle';
import type { SubitemDrag } from './useSubitemDrag';

interface SubitemRowProps {
  id: string;
  index: number;
  rowCount: number;
  subitemStyle: SubitemStyle;
  autoFocus: boolean;
  drag: SubitemDrag;
  onSubmit(): void;
  onBackspaceWhenEmpty(): void;
  onRemove(): void;
  onMove(targetIndex: number): void;
}

export function SubitemRow(props: SubitemRowProps) {
  const { id, index, rowCount, subitemStyle, drag } = props;
  const { t } = useTranslation();
  const { colors, shadows } = useTheme();
  const {
    field: { value: text = '', onChange: setText, ref },
  } = useController<ItemFormValues, `subitems.${number}.text`>({ name: `subitems.${index}.text` });
  const {
    field: { value: isDone, onChange: setIsDone },
  } = useController<ItemFormValues, `subitems.${number}.done`>({ name: `subitems.${index}.done` });
  const label = t(`itemEditor.subitems.${subitemStyle}.label`, { position: index + 1 });
  const name = text.trim() || label;

  return (
    <Animated.View
      onLayout={({ nativeEvent }) => drag.setRowHeight(id, nativeEvent.layout.height)}
      style={[
        styles.row,
        { backgroundColor: colors.card, transform: [{ translateY: drag.getOffset(index) }] },
        drag.draggedIndex === index && { zIndex: 1, boxShadow: shadows.floating },
      ]}
    >
      <Touchable
        role="checkbox"
        aria-label={t('itemEditor.subitems.markDone', { name })}
        aria-checked={isDone}
        onPress={() => setIsDone(!isDone)}
        style={styles.checkBox}
      >
        <CheckMark state={isDone ? 'completed' : 'normal'} size={22} />
      </Touchable>
      {subitemStyle === 'steps' && (
        <AppText aria-hidden variant="amount" color="secondaryText" style={styles.number}>
          {index + 1}
        </AppText>
      )}
      <RowInput
        ref={ref}
        lines="wrapped"
        aria-label={label}
        placeholder={label}
        autoFocus={props.autoFocus}
        value={text}
        onChangeText={setText}
        onNext={props.onSubmit}
        onKeyPress={(event) => {
          if (event.nativeEvent.key !== 'Backspace' || text !== '') return;
          event.preventDefault();
          props.onBackspaceWhenEmpty();
        }}
      />
      <IconButton
        icon="close"
        color="controlOutline"
        label={t('itemEditor.subitems.delete', { name })}
        onPress={props.onRemove}
      />
      {rowCount > 1 && (
        <SubitemHandle
          name={name}
          index={index}
          rowCount={rowCount}
          drag={drag}
          onMove={props.onMove}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  checkBox: {
    width: sizes.touchTarget + 2,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  number: { marginEnd: spacing.sm },
});
