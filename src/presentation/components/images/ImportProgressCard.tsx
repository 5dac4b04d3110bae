import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { ImportProgress } from '../../../data/files/importImages';
import { imageMessages } from '../../i18n/imageMessages';
import { colors, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ProgressBar } from '../common/ProgressBar';

interface ImportProgressCardProps {
  /** Undefined while the picker is open or still loading the selection. */
  progress?: ImportProgress;
}

export const ImportProgressCard = ({
  progress,
}: ImportProgressCardProps): ReactNode => (
  <Card style={styles.card}>
    <View aria-live="polite" style={styles.row}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <AppText variant="rowTitle" style={styles.text}>
        {progress
          ? imageMessages.formatProgress(
              progress.storedCount + 1,
              progress.totalCount,
            )
          : imageMessages.waitingForPicker}
      </AppText>
    </View>
    <ProgressBar
      label={imageMessages.progress}
      progress={progress ? progress.storedCount / progress.totalCount : 0}
    />
  </Card>
);

const styles = StyleSheet.create({
  // As high as the options that it replaces, so that the second tap of a double tap does not reach the backdrop.
  card: { minHeight: 137, justifyContent: 'center', gap: spacing.gutter },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.cardGap },
  text: { flex: 1 },
});
