import type { Dispatch, ReactNode, Ref, SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { OutlinedInput } from '@/components/OutlinedInput';
import { useAppStore } from '@/contexts/StoreContext';
import { submitRecoverably } from '@/stores/actions/submittedText';

const LINE_BREAK_PATTERN = /[\n\r\u2028\u2029]/;

interface AddFieldProps {
  listId: string;
  /** The caller owns the text, so that it can show previews and suggestions for it. */
  text: string;
  setText: Dispatch<SetStateAction<string>>;
  /** Gets the trimmed, non-empty lines. If it resolves falsy, the text returns to the field. */
  onSubmit(lines: string[]): Promise<unknown>;
  label?: string;
  placeholder?: string;
  leading?: ReactNode;
  /** Shown at the end of the field while it is empty. */
  emptyTrailing?: ReactNode;
  inputRef?: Ref<TextInput>;
}

/** Submits on Return and keeps the keyboard open. Pasted lines are submitted at once. */
export function AddField({
  listId,
  text,
  setText,
  onSubmit,
  label,
  placeholder,
  leading,
  emptyTrailing,
  inputRef,
}: AddFieldProps) {
  const { t } = useTranslation();
  const store = useAppStore();

  async function submitText(submittedText: string) {
    const lines = submittedText
      .split(LINE_BREAK_PATTERN)
      .map((line) => line.trim())
      .filter(Boolean);
    // Clearing before the write lets the user type the next item without waiting.
    setText('');
    if (lines.length === 0) return;
    const submission = { listId, text: lines.join('\n') };
    if (await submitRecoverably(store, submission, () => onSubmit(lines))) return;
    setText((newText) => [...lines, newText].filter(Boolean).join('\n'));
  }

  const submitButton = (
    <IconButton
      icon="arrow-up-circle"
      color="accentIcon"
      label={t('listDetail.addField.submit')}
      onPress={() => void submitText(text)}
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
      onChangeText={(nextText) => {
        const hasNewLineBreak = LINE_BREAK_PATTERN.test(nextText) && !LINE_BREAK_PATTERN.test(text);
        if (hasNewLineBreak) void submitText(nextText);
        else setText(nextText);
      }}
      onSubmitEditing={() => void submitText(text)}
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
