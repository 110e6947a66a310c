import { AppText } from '@/components/AppText';
import { FormRow } from '@/components/form/FormRow';
import { useLinks, type Links } from '@/hooks/useLinks';
import { getFieldLabel } from '@/lib/fields/fieldAccess';
import type { FieldDefinition, FieldKindId } from '@/lib/fields/fieldDefinition';
import { fieldKinds } from '@/lib/fields/fieldKinds';
import { coordinateKind } from '@/lib/fields/kinds/coordinateKind';
import type { FormatContext } from '@/lib/i18n/formatContext';
import type { FieldValue } from '@/lib/model/values';

import { fieldRowStyles } from './fieldRowStyles';

type OpenLink = (links: Links, value: FieldValue, title?: string) => void;

/** The kinds whose value is a link. */
const LINK_OPENERS: Partial<Record<FieldKindId, OpenLink>> = {
  phone: (links, value) => links.dialPhone(String(value)),
  email: (links, value) => links.composeEmail(String(value)),
  url: (links, value) => links.openWebAddress(String(value)),
  address: (links, value) => links.openMap({ address: String(value) }),
  coordinate(links, value, title) {
    if (coordinateKind.isValue(value)) links.openMap({ coordinate: value, title });
  },
};

interface FieldViewerProps {
  field: FieldDefinition;
  value: FieldValue;
  context: FormatContext;
  /** The label of the pin when a location opens in a maps app. */
  itemTitle?: string;
}

/** The read-only table row of a field of any kind. */
export function FieldViewer({ field, value, context, itemTitle }: FieldViewerProps) {
  const links = useLinks();
  const openLink = LINK_OPENERS[field.kind];
  return (
    <ValueRow
      label={getFieldLabel(field, context)}
      text={fieldKinds[field.kind].format(value, field, context)}
      onPress={openLink && (() => openLink(links, value, itemTitle))}
    />
  );
}

interface ValueRowProps {
  label: string;
  text: string;
  /** Makes the text a link. */
  onPress?(): void;
}

export function ValueRow({ label, text, onPress }: ValueRowProps) {
  return (
    <FormRow label={label}>
      <AppText
        selectable
        role={onPress && 'link'}
        color={onPress ? 'link' : 'text'}
        onPress={onPress}
        style={fieldRowStyles.value}
      >
        {text}
      </AppText>
    </FormRow>
  );
}
