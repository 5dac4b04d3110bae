import type { ReactNode } from 'react';
import type { FieldBinding } from '../../hooks/useEditorForm';

interface ClientFieldProps extends FieldBinding<string | undefined> {}

export const ClientField = (_props: ClientFieldProps): ReactNode => null;
