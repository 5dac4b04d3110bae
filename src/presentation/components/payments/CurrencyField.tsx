import { useNavigation } from '@react-navigation/native';
import Coins from 'lucide-react-native/icons/coins';
import { type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import type { FieldBinding } from '../../hooks/useEditorForm';
import { usePickerResult } from '../../hooks/usePickerResult';
import { paymentMessages } from '../../i18n/paymentMessages';
import { Field } from '../common/Field';
import { PickerButton } from '../common/PickerButton';

const messages = paymentMessages.currency;

export const CurrencyField = ({
  value,
  onChange,
}: FieldBinding<string>): ReactNode => {
  const navigation = useNavigation();
  usePickerResult('currency', onChange);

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
