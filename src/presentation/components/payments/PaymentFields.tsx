import type { ReactNode } from 'react';
import type { FormikErrors } from 'formik';
import type { PaymentValues } from '../../forms/paymentForm';
import type { FieldBinding } from '../../hooks/useEditorForm';

interface PaymentFieldsProps extends FieldBinding<PaymentValues> {
  errors?: FormikErrors<PaymentValues>;
}

export const PaymentFields = (_props: PaymentFieldsProps): ReactNode => null;
