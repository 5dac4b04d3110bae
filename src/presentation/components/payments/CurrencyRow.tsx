import { useNavigation } from '@react-navigation/native';
import Coins from 'lucide-react-native/icons/coins';
import type { ReactNode } from 'react';
import {
  getCurrency,
  getDefaultCurrencyCode,
} from '../../../domain/payments/currencies';
import { paymentMessages } from '../../i18n/paymentMessages';
import { joinDetails } from '../../i18n/textFormats';
import { useAppState } from '../../store/storeContext';
import { CardRow } from '../common/CardRow';

export const CurrencyRow = (): ReactNode => {
  const navigation = useNavigation();
  const code = useAppState(state =>
    getDefaultCurrencyCode(state.data.settings, state.locale),
  );
  return (
    <CardRow
      icon={Coins}
      title={paymentMessages.currency.title}
      subtitle={joinDetails(getCurrency(code).name, code)}
      onPress={() => navigation.navigate('DefaultCurrency')}
    />
  );
};
