import type { FormatContext } from '@/lib/i18n/formatContext';
import { toWebAddress } from '@/lib/links/webAddress';

import { acceptValue, isString, rejectValue, type FieldKind } from '../fieldKind';

const MAX_TEXT_LENGTH = 100_000;

type Validator = (text: string, context: FormatContext) => string | undefined;

/** `getTypingError` applies to typed text only: a file's phone number or address loads as it is. */
function createTextKind(getTypingError?: Validator): FieldKind<string> {
  function parseAnyText(text: string, { t }: FormatContext) {
    return text.length > MAX_TEXT_LENGTH
      ? rejectValue(t('fields.errors.textTooLong', { maxLength: MAX_TEXT_LENGTH }))
      : acceptValue(text);
  }

  return {
    isValue: isString,
    parse(text, _field, context) {
      const message = getTypingError?.(text, context);
      return message ? rejectValue(message) : parseAnyText(text, context);
    },
    format: (value) => value,
    formatForEditing: (value) => value,
    formatCsv: (value) => value,
    parseCsv: (text, _field, context) => parseAnyText(text, context),
    getSearchText: (value) => value,
  };
}

export const textKind = createTextKind();

export const phoneKind = createTextKind((text, { t }) =>
  /\d/.test(text) ? undefined : t('fields.errors.notPhone', { text }),
);

export const emailKind = createTextKind((text, { t }) =>
  /^[^\s@]+@[^\s@]+$/.test(text) ? undefined : t('fields.errors.notEmail', { text }),
);

export const urlKind = createTextKind((text, { t }) =>
  toWebAddress(text) ? undefined : t('fields.errors.notWebAddress', { text }),
);
