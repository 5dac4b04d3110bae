import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../store/storeContext';
import { colors } from '../../theme';

const GRADIENT_COLORS = [colors.progressStart, colors.progressEnd];

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
}

export const ProgressBar = ({
  label,
  progress,
}: ProgressBarProps): ReactNode => {
  const { HorizontalGradient } = useServices();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <HorizontalGradient
        colors={GRADIENT_COLORS}
        style={[styles.fill, { width: `${percent}%` }]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    borderRadius: 4,
    backgroundColor: colors.outline,
    overflow: 'hidden',
  },
  fill: { height: 8, borderRadius: 4 },
});
