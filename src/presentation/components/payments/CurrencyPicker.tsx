import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getCurrency } from '../../../domain/payments/currencies';
import { searchCurrencies } from '../../../domain/payments/searchCurrencies';
import { useSearch } from '../../hooks/useSearch';
import { paymentMessages } from '../../i18n/paymentMessages';
import { joinDetails } from '../../i18n/textFormats';
import { useAppState } from '../../store/storeContext';
import { spacing } from '../../theme';
import { CardRow } from '../common/CardRow';
import { CardSegment } from '../common/CardSegment';
import { FieldMessage } from '../common/FieldMessage';
import { List } from '../common/List';
import { NoResults } from '../common/NoResults';
import { Screen } from '../common/Screen';
import { SearchField } from '../common/SearchField';

const messages = paymentMessages.currency;

const COMMON_CODES = ['EUR', 'GBP', 'USD', 'AUD', 'CAD'];

interface CurrencyPickerProps {
  selectedCode: string;
  hint: string;
  onSelect: (code: string) => void;
}

function formatSubtitle(code: string, deviceCode: string): string {
  const { symbol } = getCurrency(code);
  return joinDetails(
    code,
    symbol !== code && symbol,
    code === deviceCode && messages.deviceCurrency,
  );
}

export const CurrencyPicker = ({
  selectedCode,
  hint,
  onSelect,
}: CurrencyPickerProps): ReactNode => {
  const deviceCode = useAppState(state => state.locale.currencyCode);
  // Fixed on mount, so that a selection does not reorder the rows.
  const [preferredCodes] = useState([
    selectedCode,
    deviceCode,
    ...COMMON_CODES,
  ]);
  const { query, deferredQuery, setQuery, clearQuery } = useSearch();
  const codes = searchCurrencies(deferredQuery, preferredCodes);

  return (
    <Screen title={messages.title} variant="modal">
      <SearchField label={messages.search} value={query} onChange={setQuery} />
      <List
        data={codes}
        keyExtractor={code => code}
        ListHeaderComponent={
          codes.length > 0 ? <FieldMessage text={hint} /> : null
        }
        ListHeaderComponentStyle={styles.hint}
        ListEmptyComponent={<NoResults query={query} onClear={clearQuery} />}
        renderItem={({ item: code, index }) => (
          <CardSegment
            isFirst={index === 0}
            isLast={index === codes.length - 1}
          >
            <CardRow
              title={getCurrency(code).name}
              subtitle={formatSubtitle(code, deviceCode)}
              isSelected={code === selectedCode}
              onPress={() => onSelect(code)}
            />
          </CardSegment>
        )}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  hint: { paddingBottom: spacing.cardGap },
});
