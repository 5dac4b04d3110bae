import type { ReactNode } from 'react';
import type { FieldBinding } from '../../hooks/useEditorForm';

interface ContinuedPieceFieldProps extends FieldBinding<string | undefined> {
  clientId?: string;
}

export const ContinuedPieceField = (
  _props: ContinuedPieceFieldProps,
): ReactNode => null;
