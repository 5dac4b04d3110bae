import type { AftercareTemplate } from '../../domain/entities/aftercareContent';
import templates from './templates.json';

/** Every template that was ever released. */
export const TEMPLATES: readonly AftercareTemplate[] = templates;

export const DEFAULT_TEMPLATE_ID = 'standard-1';

/** A superseded template stays in `TEMPLATES` for existing plans, but is not offered for new ones. */
export const OFFERED_TEMPLATES = TEMPLATES.filter(
  ({ id }) => id === DEFAULT_TEMPLATE_ID,
);
