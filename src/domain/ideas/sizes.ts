const CM_PER_INCH = 2.54;

/** The longest edge of everyday objects, rounded to whole centimetres. */
export const COMPARISON_SIZES_CM = {
  fingernail: 1,
  bottleCap: 3,
  matchbox: 5,
  bankCard: 9,
  drinksCan: 12,
  phone: 15,
  hand: 18,
  dinnerPlate: 26,
  paperSheet: 30,
  lowerArm: 45,
  arm: 65,
  leg: 90,
};

export type SizeComparison = keyof typeof COMPARISON_SIZES_CM;

/** Rounds to one decimal place. */
export function convertToInches(sizeCm: number): number {
  return Math.round((sizeCm / CM_PER_INCH) * 10) / 10;
}

export function findNearestComparison(sizeCm: number): SizeComparison {
  const getDifference = (comparison: SizeComparison): number =>
    Math.abs(COMPARISON_SIZES_CM[comparison] - sizeCm);
  return (Object.keys(COMPARISON_SIZES_CM) as SizeComparison[]).reduce(
    (nearest, comparison) =>
      getDifference(comparison) < getDifference(nearest) ? comparison : nearest,
  );
}
