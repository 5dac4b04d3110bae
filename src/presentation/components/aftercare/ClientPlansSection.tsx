import type { ReactNode } from 'react';

interface ClientPlansSectionProps {
  clientId: string;
}

export const ClientPlansSection = (
  _props: ClientPlansSectionProps,
): ReactNode => null;
