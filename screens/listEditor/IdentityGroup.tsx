import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { AppText } from '@/components/AppText';
import { RowInput } from '@/components/fields/RowInput';
import { FormGroup } from '@/components/form/FormGroup';
import { FormRow } from '@/components/form/FormRow';
import { fieldRowStyles } from '@/components/fields/fieldRowStyles';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Touchable } from '@/components/Touchable';
import { useIsLargeText } from '@/contexts/LargeTextContext';
import { useOverlays } from '@/contexts/OverlayContext';
import { useTheme } from '@/contexts/ThemeContext';
import { radii, spacing } from '@/lib/design/metrics';
import { changeFormType, type ListFormValues } from '@/lib/lists/listForm';
import { countCharacters, getNameError } from '@/lib/lists/names';
import { MAX_NAME_LENGTH, type List } from '@/lib/model/list';

import { IconPicker } from './IconPicker';
import { useTypePicker } from './TypePicker';

interface IdentityGroupProps {
  list: List;
  isNew: boolean;
  onSubmit(): void;
}

/** The icon, the name and the type. Return in the name of a new list saves it. */
export function IdentityGroup({ list, isNew, onSubmit }: IdentityGroupProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { showOverlay } = useOverlays();
  const showTypePicker = useTypePicker();
  const { control, getValues, setValue, reset } = useFormContext<ListFormValues>();
  const {
    field: { ref: inputRef, value: name, onChange },
    fieldState,
  } = useController({
    control,
    name: 'name',
    rules: { validate: (text) => getNameError(text, t) },
  });
  const length = countCharacters(name.trim());
  const isTooLong = length > MAX_NAME_LENGTH;
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrowWindow();
  const hasCounterRoom = !isLargeText && !isNarrow;
  const typeName = t(`listTypes.${list.type}.name`);

  const pickIcon = () =>
    showOverlay((close) => (
      <IconPicker
        initialChoice={{ icon: list.icon, tint: list.tint }}
        onChange={({ icon, tint }) => {
          setValue('icon', icon);
          setValue('tint', tint);
        }}
        onClose={close}
      />
    ));

  const pickType = () =>
    showTypePicker({
      selectedType: list.type,
      onSelect: (type) => reset(changeFormType(getValues(), type)),
    });

  return (
    <FormGroup>
      <FormRow error={fieldState.error?.message}>
        <Touchable
          aria-label={t('listEditor.iconPicker.title')}
          onPress={pickIcon}
          style={styles.tile}
        >
          <IconTile icon={list.icon} tint={list.tint} size={52} />
          <View style={[styles.badge, { backgroundColor: colors.card }]}>
            <Icon name="pencil" size={13} />
          </View>
        </Touchable>
        <RowInput
          ref={inputRef}
          lines="wrapped"
          variant="heading"
          aria-label={t('listEditor.name')}
          placeholder={t('listEditor.name')}
          autoFocus={isNew}
          value={name}
          onChangeText={(text) => onChange(text.replaceAll('\n', ' '))}
          returnKeyType="done"
          onNext={isNew ? onSubmit : undefined}
        />
        {(isTooLong || hasCounterRoom) && (
          <AppText variant="caption" color={isTooLong ? 'destructiveText' : 'secondaryText'}>
            {t('listEditor.nameCounter', { length, maxLength: MAX_NAME_LENGTH })}
          </AppText>
        )}
      </FormRow>
      <Touchable aria-label={`${t('listEditor.type')}, ${typeName}`} onPress={pickType}>
        <FormRow label={t('listEditor.type')}>
          <AppText style={fieldRowStyles.value}>{typeName}</AppText>
          <Icon name="chevron-right" size={22} />
        </FormRow>
      </Touchable>
    </FormGroup>
  );
}

const styles = StyleSheet.create({
  tile: { marginVertical: spacing.md, marginStart: -spacing.xs },
  badge: { position: 'absolute', end: -5, bottom: -5, padding: 3, borderRadius: radii.round },
});
