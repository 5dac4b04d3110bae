import type { ReactNode } from 'react';
import type { ScreenOptions } from './stack';

export type AftercareRoutes = {
  PlanDetail: { planId: string };
  Sources: undefined;
};

export function renderAftercareScreens(_options: ScreenOptions): ReactNode {
  return null;
}
