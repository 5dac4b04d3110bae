import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { colors } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface Statistic {
  label: string;
  value: string;
  onPress?: () => void;
}

interface StatisticRowProps {
  statistics: Statistic[];
  valueVariant?: 'headerTitle' | 'rowTitle';
}

/** Equal cells for a `Card` without padding. */
export const StatisticRow = ({
  statistics,
  valueVariant = 'headerTitle',
}: StatisticRowProps): ReactNode => {
  const isStacked = useHasLargeText();
  return (
    <View style={[styles.cells, isStacked ? styles.column : styles.row]}>
      {statistics.map(({ label, value, onPress }, index) => {
        const cellStyle = [
          styles.cell,
          !isStacked && styles.rowCell,
          !isStacked && index > 0 && styles.divided,
        ];
        const content = (
          <>
            <AppText variant="metadata" color="textSecondary" align="center">
              {label}
            </AppText>
            <AppText variant={valueVariant} align="center">
              {value}
            </AppText>
          </>
        );
        return onPress ? (
          <Touchable
            key={label}
            label={`${label}, ${value}`}
            onPress={onPress}
            style={cellStyle}
          >
            {content}
          </Touchable>
        ) : (
          <View key={label} style={cellStyle}>
            {content}
          </View>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  cells: { paddingVertical: 12 },
  row: { flexDirection: 'row' },
  column: { gap: 12 },
  cell: { gap: 3, paddingHorizontal: 4 },
  rowCell: { flex: 1 },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.divider },
});
