import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FormRow } from '@/components/form/FormRow';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';

import { fieldRowStyles } from './fieldRowStyles';

interface PickerRowProps {
  label: string;
  valueText?: string;
  placeholder: string;
  error?: string;
  onPress(): void;
  onClear(): void;
}

/** A table row whose value is chosen in a picker or a sheet, and can be cleared. */
export function PickerRow({
  label,
  valueText,
  placeholder,
  error,
  onPress,
  onClear,
}: PickerRowProps) {
  const { t } = useTranslation();
  return (
    <FormRow label={label} error={error}>
      <Touchable
        aria-label={`${label}, ${valueText ?? placeholder}`}
        onPress={() => onPress()}
        style={fieldRowStyles.value}
      >
        <AppText color={valueText ? 'text' : 'secondaryText'}>{valueText ?? placeholder}</AppText>
      </Touchable>
      {valueText ? (
        <View style={fieldRowStyles.endButton}>
          <IconButton
            icon="close-circle"
            color="controlOutline"
            label={t('fields.clear', { label })}
            onPress={onClear}
          />
        </View>
      ) : null}
    </FormRow>
  );
}
