import Joi from 'joi';
import { NAME_SCHEMA } from '../../data/schemas/textSchemas';
import { ROLES, type Settings } from '../../domain/entities/settings';

export type Profile = Pick<Settings, 'role' | 'displayName'>;

export const INITIAL_PROFILE_VALUES: Required<Profile> = {
  role: 'client',
  displayName: '',
};

export const PROFILE_SCHEMA = Joi.object<Profile>({
  role: Joi.valid(...ROLES),
  displayName: NAME_SCHEMA,
});
