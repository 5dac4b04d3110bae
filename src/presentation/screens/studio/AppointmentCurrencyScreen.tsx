import type { ReactNode } from 'react';
import { CurrencyPicker } from '../../components/payments/CurrencyPicker';
import { createPickerResultAction } from '../../hooks/usePickerResult';
import { paymentMessages } from '../../i18n/paymentMessages';
import type { ScreenProps } from '../../navigation/routes';

export const AppointmentCurrencyScreen = ({
  navigation,
  route,
}: ScreenProps<'AppointmentCurrency'>): ReactNode => (
  <CurrencyPicker
    selectedCode={route.params.currencyCode}
    hint={paymentMessages.currency.sessionHint}
    onSelect={currencyCode =>
      navigation.dispatch(
        createPickerResultAction('AppointmentEditor', 'currency', currencyCode),
      )
    }
  />
);
