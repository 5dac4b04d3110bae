import { useNavigation, useRoute } from '@react-navigation/native';
import Coins from 'lucide-react-native/icons/coins';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import type { FieldBinding } from '../../hooks/useEditorForm';
import { paymentMessages } from '../../i18n/paymentMessages';
import type { ScreenProps } from '../../navigation/routes';
import { Field } from '../common/Field';
import { PickerButton } from '../common/PickerButton';

const messages = paymentMessages.currency;

/** For the appointment editor, to which the picker returns `selectedCurrencyCode`. */
export const CurrencyField = ({
  value,
  onChange,
}: FieldBinding<string>): ReactNode => {
  const navigation = useNavigation();
  const { selectedCurrencyCode } =
    useRoute<ScreenProps<'AppointmentEditor'>['route']>().params;

  const handleSelect = useEffectEvent(onChange);
  useEffect(() => {
    if (selectedCurrencyCode) {
      handleSelect(selectedCurrencyCode);
    }
  }, [selectedCurrencyCode]);

  const handlePress = (): void => {
    Keyboard.dismiss();
    navigation.navigate('AppointmentCurrency', { currencyCode: value });
  };

  return (
    // The wrapper keeps the button from growing with an error message in the same row.
    <View>
      <Field label={messages.title}>
        <PickerButton
          label={messages.title}
          icon={Coins}
          value={value}
          hasChevron={false}
          onPress={handlePress}
        />
      </Field>
    </View>
  );
};
