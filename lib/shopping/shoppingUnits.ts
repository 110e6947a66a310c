const WEIGHT_OR_VOLUME_PATTERN =
  /^(mg|g|grams?|kgs?|kilos?|kilograms?|oz|ounces?|lbs?|pounds?|[mcd]?l|(milli)?lit(er|re)s?|fl\.? ?oz|cups?|pt|pints?|qt|quarts?|gal|gallons?|tsp|tbsp)$/i;

const PACKAGE_PATTERN =
  /^(bags?|bottles?|box(es)?|bunch(es)?|cans?|cartons?|dozen|jars?|loaf|loaves|packs?|packets?|rolls?|tins?|tubs?)$/i;

export function isWeightOrVolumeUnit(unit: string): boolean {
  return WEIGHT_OR_VOLUME_PATTERN.test(unit.trim());
}

export function isShoppingUnit(unit: string): boolean {
  return isWeightOrVolumeUnit(unit) || PACKAGE_PATTERN.test(unit);
}
