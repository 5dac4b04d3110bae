import { MAX_SIZE_CM, MIN_SIZE_CM } from '../../domain/entities/idea';
import {
  convertToInches,
  findNearestComparison,
  type SizeComparison,
} from '../../domain/ideas/sizes';

export const sizeMessages = {
  label: 'Size',
  inputLabel: 'Size in cm',
  placeholder: 'Longest side, roughly',
  invalid: `Enter whole centimetres from ${MIN_SIZE_CM} to ${MAX_SIZE_CM}.`,
  presets: {
    matchbox: 'Matchbox',
    bankCard: 'Bank card',
    hand: 'Hand',
    paperSheet: 'A4',
  },
};

const COMPARISONS: Record<SizeComparison, string> = {
  fingernail: 'as small as a fingernail',
  bottleCap: 'as wide as a bottle cap',
  matchbox: 'as long as a matchbox',
  bankCard: 'as long as a bank card',
  drinksCan: 'as tall as a drinks can',
  phone: 'as long as a phone',
  hand: 'as long as a hand',
  dinnerPlate: 'as wide as a dinner plate',
  paperSheet: 'as long as an A4 page',
  lowerArm: 'from elbow to fingertip',
  arm: 'as long as an arm',
  leg: 'as long as a leg',
};

export function formatCentimetres(sizeCm: number): string {
  return `${sizeCm} cm`;
}

/** `14 cm (5.5 in)` */
export function formatSize(sizeCm: number): string {
  return `${formatCentimetres(sizeCm)} (${convertToInches(sizeCm)} in)`;
}

/** `14 cm (5.5 in), about as long as a phone` */
export function formatSizeComparison(sizeCm: number): string {
  const comparison = COMPARISONS[findNearestComparison(sizeCm)];
  return `${formatSize(sizeCm)}, about ${comparison}`;
}
