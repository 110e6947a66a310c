const DECORATION_PATTERN = /^[-=#*_~> ]+|[-=#*_~<: ]+$/g;
const GEAR_CATEGORY_PATTERN =
  /\b(big (3|4|three|four)|shelter|sleep(ing| system)?|kitchen|cooking|clothing|clothes|packing|electronics|hygiene|toiletries|essentials)$/i;

/** True for text such as "Shelter:", "-- Shelter --" or "# Shelter". */
export function isDecorated(text: string): boolean {
  return /^([-=#*_~>])\1|^# |:$/.test(text);
}

export function removeDecoration(text: string): string {
  return text.replace(DECORATION_PATTERN, '');
}

export function isGearCategory(text: string): boolean {
  return GEAR_CATEGORY_PATTERN.test(text);
}

/** False for an abbreviation such as "GPS", which is upper case as an item too. */
export function isUpperCase(text: string): boolean {
  return text === text.toUpperCase() && (/\p{Lu}{4}/u.test(text) || isGearCategory(text));
}
