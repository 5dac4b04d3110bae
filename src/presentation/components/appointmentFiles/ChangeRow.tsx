import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { appointmentFileMessages } from '../../i18n/appointmentFileMessages';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';

const MAX_LINE_COUNT = 3;

interface ChangeRowProps {
  label: string;
  previousText: string;
  nextText: string;
}

export const ChangeRow = ({
  label,
  previousText,
  nextText,
}: ChangeRowProps): ReactNode => {
  const isStacked = useHasLargeText();
  return (
    <View style={[styles.row, !isStacked && styles.columns]}>
      <AppText
        variant="metadata"
        color="textSecondary"
        style={!isStacked && styles.label}
      >
        {label}
      </AppText>
      <View style={styles.values}>
        <AppText variant="rowTitle" numberOfLines={MAX_LINE_COUNT}>
          {nextText}
        </AppText>
        <AppText
          variant="metadata"
          color="textSecondary"
          numberOfLines={MAX_LINE_COUNT}
        >
          {appointmentFileMessages.changes.formatPrevious(previousText)}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.cardPadding, paddingVertical: 12 },
  columns: { flexDirection: 'row', gap: spacing.cardGap },
  label: { minWidth: 64, paddingTop: 2 },
  values: { flexShrink: 1, gap: 2 },
});
