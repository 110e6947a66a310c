import { SwitchRow } from '@/components/form/SwitchRow';
import { getFieldLabel } from '@/lib/fields/fieldAccess';

import type { FieldEditorProps } from '../fieldEditorProps';

export function BooleanFieldEditor({ field, context, text, onChange }: FieldEditorProps) {
  return (
    <SwitchRow
      label={getFieldLabel(field, context)}
      value={text === 'true'}
      onChange={(value) => onChange(String(value))}
    />
  );
}
