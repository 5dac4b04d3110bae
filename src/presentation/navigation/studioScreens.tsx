import type { ReactNode } from 'react';
import type { WorkloadPeriod } from '../../domain/studio/workload';
import { AppointmentCurrencyScreen } from '../screens/studio/AppointmentCurrencyScreen';
import { DefaultCurrencyScreen } from '../screens/studio/DefaultCurrencyScreen';
import { DepositsDueScreen } from '../screens/studio/DepositsDueScreen';
import { WorkloadScreen } from '../screens/studio/WorkloadScreen';
import { Stack, type ScreenOptions } from './stack';

export type StudioRoutes = {
  Workload: { period: WorkloadPeriod };
  DepositsDue: undefined;
  DefaultCurrency: undefined;
  AppointmentCurrency: { currencyCode: string };
};

export function renderStudioScreens({ modal }: ScreenOptions): ReactNode {
  return (
    <>
      <Stack.Screen name="Workload" component={WorkloadScreen} />
      <Stack.Screen name="DepositsDue" component={DepositsDueScreen} />
      <Stack.Screen
        name="DefaultCurrency"
        component={DefaultCurrencyScreen}
        options={modal}
      />
      <Stack.Screen
        name="AppointmentCurrency"
        component={AppointmentCurrencyScreen}
        options={modal}
      />
    </>
  );
}
