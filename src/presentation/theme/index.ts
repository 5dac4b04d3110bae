export { colors, type ColorName } from './colors';
export { motion, radii, sizes, spacing } from './metrics';
export { typography, type TextVariant } from './typography';
