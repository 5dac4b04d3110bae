import type { AftercareTemplate } from '../../domain/entities/aftercareContent';
import templates from './templates.json';

/** Every template that was ever released. */
export const TEMPLATES: readonly AftercareTemplate[] = templates;

export const DEFAULT_TEMPLATE_ID = 'standard-1';
