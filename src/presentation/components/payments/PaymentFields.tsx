import type { FormikErrors } from 'formik';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DEPOSIT_STATUSES } from '../../../domain/entities/appointment';
import { getBalance } from '../../../domain/payments/deposits';
import type { DeviceLocale } from '../../../domain/services/device';
import { PAYMENT_SCHEMA, type PaymentValues } from '../../forms/paymentForm';
import type { FieldBinding } from '../../hooks/useEditorForm';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { formatAmount } from '../../i18n/amountFormats';
import { paymentMessages } from '../../i18n/paymentMessages';
import { useAppState } from '../../store/storeContext';
import { spacing } from '../../theme';
import { Field } from '../common/Field';
import { OptionChips } from '../common/OptionChips';
import { TextField } from '../common/TextField';
import { CurrencyField } from './CurrencyField';

const messages = paymentMessages.editor;

const STATUS_OPTIONS = DEPOSIT_STATUSES.map(status => ({
  value: status,
  label: paymentMessages.depositStatuses[status].title,
}));

interface PaymentFieldsProps extends FieldBinding<PaymentValues> {
  errors?: FormikErrors<PaymentValues>;
}

function getBalanceHint(
  values: PaymentValues,
  locale: DeviceLocale,
): string | undefined {
  const { error, value: payment } = PAYMENT_SCHEMA.validate(values);
  if (
    error ||
    (payment.depositStatus !== 'due' && payment.depositStatus !== 'paid')
  ) {
    return undefined;
  }
  const balance = getBalance({ ...payment, depositStatus: 'paid' });
  return balance && messages.formatBalance(formatAmount(balance, locale));
}

export const PaymentFields = ({
  value,
  onChange,
  errors,
}: PaymentFieldsProps): ReactNode => {
  const locale = useAppState(state => state.locale);
  const isStacked = useHasLargeText();
  return (
    <>
      <View style={isStacked ? styles.column : styles.row}>
        <View style={!isStacked && styles.price}>
          <TextField
            label={messages.price}
            placeholder={messages.optional}
            inputMode="decimal"
            value={value.price}
            error={errors?.price}
            onChange={price => onChange({ ...value, price })}
          />
        </View>
        <CurrencyField
          value={value.currencyCode}
          onChange={currencyCode => onChange({ ...value, currencyCode })}
        />
      </View>
      <TextField
        label={messages.deposit}
        placeholder={messages.optional}
        hint={getBalanceHint(value, locale)}
        inputMode="decimal"
        value={value.deposit}
        error={errors?.deposit}
        onChange={deposit => onChange({ ...value, deposit })}
      />
      {value.deposit.trim() !== '' && (
        <Field label={messages.depositStatus}>
          <OptionChips
            options={STATUS_OPTIONS}
            selectedValues={[value.depositStatus]}
            onPress={depositStatus => onChange({ ...value, depositStatus })}
          />
        </Field>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.controlGap },
  column: { gap: spacing.fieldGap },
  price: { flex: 1 },
});
