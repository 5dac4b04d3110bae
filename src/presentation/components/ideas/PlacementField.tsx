import type { ReactNode } from 'react';
import type { FieldBinding } from '../../hooks/useEditorForm';

interface PlacementFieldProps extends FieldBinding<string | undefined> {}

export const PlacementField = (_props: PlacementFieldProps): ReactNode => null;
