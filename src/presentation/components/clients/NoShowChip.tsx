import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { clientMessages } from '../../i18n/clientMessages';
import { StatusChip } from '../common/StatusChip';

interface NoShowChipProps {
  /** The chip is omitted at 0. */
  count: number;
}

export const NoShowChip = ({ count }: NoShowChipProps): ReactNode =>
  count > 0 && (
    <View style={styles.row}>
      <StatusChip
        label={clientMessages.formatNoShowCount(count)}
        color="error"
      />
    </View>
  );

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingVertical: 2 },
});
