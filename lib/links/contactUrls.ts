/** An extension, as in "555 0142 ext. 12" or "555 0142 x12". */
const EXTENSION_PATTERN = /(?:ext(?:ension)?\.?|x)\s*(\d+)\s*$/i;
/** The national prefix in "+44 (0) 20…", which an international call leaves out. */
const TRUNK_PREFIX_PATTERN = /^(\s*\+\d+\s*)\(0\)/;
/** The letters of the keys 2 to 9. */
const KEYPAD_LETTERS = ['ABC', 'DEF', 'GHI', 'JKL', 'MNO', 'PQRS', 'TUV', 'WXYZ'];
/** Capitals that a hyphen joins to the number, as in "1-800-FLOWERS", but not "555 0142 HOME". */
const VANITY_PATTERN = /\d-[A-Z][A-Z\d-]*/g;

function toKeypadDigit(letter: string): string {
  return String(KEYPAD_LETTERS.findIndex((letters) => letters.includes(letter)) + 2);
}

/** Returns a `tel:` URL, or undefined if `phone` has no digit. A comma is a dialling pause. */
export function toPhoneUrl(phone: string): string | undefined {
  if (!/\d/.test(phone)) return undefined;
  const dialString = phone
    .replace(TRUNK_PREFIX_PATTERN, '$1')
    .replace(VANITY_PATTERN, (text) => text.replace(/[A-Z]/g, toKeypadDigit))
    .replace(EXTENSION_PATTERN, ',$1')
    .replace(/[^\d+*#,;]/g, '');
  return `tel:${dialString.replaceAll('#', '%23')}`;
}

export function toEmailUrl(email: string): string {
  return `mailto:${encodeURIComponent(email.trim()).replace('%40', '@')}`;
}
