import type { ReactNode } from 'react';
import { getDefaultCurrencyCode } from '../../../domain/payments/currencies';
import { CurrencyPicker } from '../../components/payments/CurrencyPicker';
import { useRunAction } from '../../hooks/useRunAction';
import { paymentMessages } from '../../i18n/paymentMessages';
import type { ScreenProps } from '../../navigation/routes';
import { createSettingsActions } from '../../store/settingsActions';
import { useActions, useAppState } from '../../store/storeContext';

export const DefaultCurrencyScreen = ({
  navigation,
}: ScreenProps<'DefaultCurrency'>): ReactNode => {
  const selectedCode = useAppState(state =>
    getDefaultCurrencyCode(state.data.settings, state.locale),
  );
  const { updateSettings } = useActions(createSettingsActions);
  const runAction = useRunAction();

  const handleSelect = async (currencyCode: string): Promise<void> => {
    const isSaved = await runAction(() => updateSettings({ currencyCode }));
    // After a double tap, the first call has already closed the screen.
    if (isSaved && navigation.isFocused()) {
      navigation.goBack();
    }
  };

  return (
    <CurrencyPicker
      selectedCode={selectedCode}
      hint={paymentMessages.currency.defaultHint}
      onSelect={handleSelect}
    />
  );
};
