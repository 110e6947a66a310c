import type { FieldKindId } from './fieldDefinition';
import type { FieldKind } from './fieldKind';
import { booleanKind } from './kinds/booleanKind';
import { choiceKind } from './kinds/choiceKind';
import { coordinateKind } from './kinds/coordinateKind';
import { dateKind } from './kinds/dateKind';
import { distanceKind, weightKind } from './kinds/measurementKinds';
import { moneyKind } from './kinds/moneyKind';
import { decimalKind, integerKind } from './kinds/numberKinds';
import { emailKind, phoneKind, textKind, urlKind } from './kinds/textKinds';

/** Pass a kind only values from `getFieldValue` or from its own parsers. */
export const fieldKinds: Record<FieldKindId, FieldKind> = {
  text: textKind,
  multilineText: textKind,
  integer: integerKind,
  decimal: decimalKind,
  money: moneyKind,
  weight: weightKind,
  distance: distanceKind,
  date: dateKind,
  boolean: booleanKind,
  choice: choiceKind,
  phone: phoneKind,
  email: emailKind,
  url: urlKind,
  address: textKind,
  coordinate: coordinateKind,
};
