import { getIn, setIn, type FormikErrors } from 'formik';
import Joi from 'joi';
import { commonMessages } from '../i18n/commonMessages';

/** Returns the first error message of each field. */
export function validateForm<Values>(
  schema: Joi.ObjectSchema,
  values: Values,
): FormikErrors<Values> {
  const { error } = schema.validate(values, {
    abortEarly: false,
    messages: commonMessages.validation,
  });
  let errors: FormikErrors<Values> = {};
  for (const { path, message } of error?.details ?? []) {
    const fieldName = path.join('.');
    errors = setIn(errors, fieldName, getIn(errors, fieldName, message));
  }
  return errors;
}

/** Converts valid `values`. An empty field is an explicit undefined, so that it clears the stored value when spread. */
export function convertForm<Draft>(
  schema: Joi.ObjectSchema<Draft>,
  values: object,
): Draft {
  const emptyFields = Object.fromEntries(
    Object.keys(values).map(name => [name, undefined]),
  );
  return { ...emptyFields, ...Joi.attempt(values, schema) };
}
