import { useRef, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { OutlinedInput } from '@/components/OutlinedInput';

import type { AddFieldText } from './useAddFieldText';

const LINE_BREAK_PATTERN = /[\n\r\u2028\u2029]/;

interface AddFieldProps {
  /** The caller owns the text, so that it can show previews and suggestions for it. */
  fieldText: AddFieldText;
  /** Gets the trimmed, non-empty lines. If it resolves to false, the text returns to the field. */
  onSubmit(lines: string[]): Promise<boolean>;
  /** Called on a change of the text, once for each time that the field takes the focus. */
  onStartTyping?(): void;
  label?: string;
  placeholder?: string;
  leading?: ReactNode;
  /** Shown at the end of the field while it is empty. */
  emptyTrailing?: ReactNode;
  inputRef?: Ref<TextInput>;
}

/** Submits on Return and keeps the keyboard open. Pasted lines are submitted at once. */
export function AddField({
  fieldText: { text, setText, submitText },
  onSubmit,
  onStartTyping,
  label,
  placeholder,
  leading,
  emptyTrailing,
  inputRef,
}: AddFieldProps) {
  const { t } = useTranslation();
  const hasReportedTyping = useRef(false);

  function submitLines(submittedText: string) {
    const lines = submittedText
      .split(LINE_BREAK_PATTERN)
      .map((line) => line.trim())
      .filter(Boolean);
    if (lines.length === 0) setText('');
    else void submitText(lines.join('\n'), () => onSubmit(lines));
  }

  function handleTextChange(nextText: string) {
    if (onStartTyping && !hasReportedTyping.current) {
      hasReportedTyping.current = true;
      onStartTyping();
    }
    const hasNewLineBreak = LINE_BREAK_PATTERN.test(nextText) && !LINE_BREAK_PATTERN.test(text);
    if (hasNewLineBreak) submitLines(nextText);
    else setText(nextText);
  }

  const submitButton = (
    <IconButton
      icon="arrow-up-circle"
      color="accentIcon"
      label={t('listDetail.addField.submit')}
      onPress={() => submitLines(text)}
    />
  );

  return (
    <OutlinedInput
      ref={inputRef}
      aria-label={label ?? t('listDetail.addField.label')}
      placeholder={placeholder ?? t('listDetail.addField.placeholder')}
      value={text}
      // A single-line input would drop the line breaks of pasted text.
      multiline
      submitBehavior="submit"
      returnKeyType="done"
      onFocus={() => {
        hasReportedTyping.current = false;
      }}
      onChangeText={handleTextChange}
      onSubmitEditing={() => submitLines(text)}
      leading={leading}
      trailing={text.trim() ? submitButton : emptyTrailing}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  // The field grows to about four lines and then scrolls, which leaves room for the rows.
  input: { maxHeight: 116 },
});
