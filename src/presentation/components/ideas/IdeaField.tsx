import type { ReactNode } from 'react';
import type { FieldBinding } from '../../hooks/useEditorForm';

interface IdeaFieldProps extends FieldBinding<string | undefined> {}

export const IdeaField = (_props: IdeaFieldProps): ReactNode => null;
