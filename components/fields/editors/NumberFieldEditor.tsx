import { useState } from 'react';
import { StyleSheet, View, type KeyboardTypeOptions } from 'react-native';

import { AppText } from '@/components/AppText';
import { FormRow } from '@/components/form/FormRow';
import { IconButton } from '@/components/IconButton';
import { spacing } from '@/lib/design/metrics';
import { getFieldLabel } from '@/lib/fields/fieldAccess';
import type { FieldKindId, SignChoice } from '@/lib/fields/fieldDefinition';
import { canBeNegative, getUnitLabel } from '@/lib/fields/numberFields';
import type { FormatContext } from '@/lib/i18n/formatContext';
import { getCurrencyExponent } from '@/lib/money/money';
import { hasMinusSign, setMinusSign } from '@/lib/numbers/minusSign';

import { ChipStrip } from '../ChipStrip';
import type { FieldEditorProps } from '../fieldEditorProps';
import { FieldInput } from '../FieldInput';
import { fieldRowStyles } from '../fieldRowStyles';

const KEYBOARD_TYPES: Partial<Record<FieldKindId, KeyboardTypeOptions>> = {
  integer: 'number-pad',
  // A weight may be typed with its unit, so its keyboard needs letters.
  weight: 'numbers-and-punctuation',
};

export function NumberFieldEditor(props: FieldEditorProps) {
  const { signChoice } = props.field;
  return signChoice ? (
    <SignedNumberRows {...props} signChoice={signChoice} />
  ) : (
    <NumberRow {...props} hasSignButton={canBeNegative(props.field)} />
  );
}

function formatZeroAmount({ currency, decimalSeparator }: FormatContext): string {
  return (0).toFixed(getCurrencyExponent(currency)).replace('.', decimalSeparator);
}

/** `hasSignButton` stands in for the minus key, which the number pads of iOS lack. */
function NumberRow({ hasSignButton, ...editor }: FieldEditorProps & { hasSignButton?: boolean }) {
  const { field, context, text, error, onChange } = editor;
  const { t } = context;
  const label = getFieldLabel(field, context);
  const hasTypedUnit = /[a-z]/i.test(text);
  const unitLabel = hasTypedUnit ? undefined : getUnitLabel(field, context);
  // A unit and a sign button leave no room for a phrase on a narrow phone.
  const numberPlaceholder = hasSignButton ? '0' : t('fields.placeholders.number');
  const placeholder = field.kind === 'money' ? formatZeroAmount(context) : numberPlaceholder;
  return (
    <FormRow label={label} error={error}>
      <FieldInput
        editor={editor}
        accessibilityHint={unitLabel}
        keyboardType={KEYBOARD_TYPES[field.kind] ?? 'decimal-pad'}
        autoCapitalize="none"
        autoCorrect={false}
        placeholder={placeholder}
      />
      {unitLabel ? (
        <AppText variant="secondaryStrong" color="secondaryText">
          {unitLabel}
        </AppText>
      ) : null}
      {hasSignButton && (
        <View style={[fieldRowStyles.endButton, styles.signButton]}>
          <IconButton
            icon="plus-minus-variant"
            label={t('fields.changeSign', { label })}
            onPress={() => onChange(setMinusSign(text, !hasMinusSign(text)))}
          />
        </View>
      )}
    </FormRow>
  );
}

/** The input shows the magnitude, and two chips choose the sign. */
function SignedNumberRows({ signChoice, ...props }: FieldEditorProps & { signChoice: SignChoice }) {
  const { field, context, text, onChange } = props;
  const { t } = context;
  const [isNegativeWhenEmpty, setIsNegativeWhenEmpty] = useState(
    text === '' ? signChoice.defaultSign === 'negative' : hasMinusSign(text),
  );
  const isNegative = text === '' ? isNegativeWhenEmpty : hasMinusSign(text);

  function changeAmount(amountText: string, isNextNegative: boolean) {
    const magnitudeText = setMinusSign(amountText, false);
    setIsNegativeWhenEmpty(isNextNegative);
    onChange(magnitudeText && setMinusSign(magnitudeText, isNextNegative));
  }

  const signs =
    signChoice.defaultSign === 'negative'
      ? (['negative', 'positive'] as const)
      : (['positive', 'negative'] as const);
  return (
    <View>
      <NumberRow
        {...props}
        text={setMinusSign(text, false)}
        onChange={(typedText) => changeAmount(typedText, isNegative || hasMinusSign(typedText))}
      />
      <ChipStrip
        label={t('fields.signOf', { label: getFieldLabel(field, context) })}
        options={signs.map((sign) => ({ value: sign, label: t(signChoice.labelKeys[sign]) }))}
        value={isNegative ? 'negative' : 'positive'}
        onChange={(sign) => changeAmount(text, sign === 'negative')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  signButton: { marginStart: -spacing.sm },
});
