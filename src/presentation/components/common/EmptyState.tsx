import type { ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { Illustration, type IllustrationName } from './Illustration';

const MAX_ILLUSTRATION_SIZE = 176;
const ILLUSTRATION_HEIGHT_RATIO = 0.2;

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  /** The buttons, primary action first. */
  children?: ReactNode;
}

export const EmptyState = ({
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactNode => {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.container}>
      <Illustration
        name={illustration}
        size={Math.min(
          MAX_ILLUSTRATION_SIZE,
          height * ILLUSTRATION_HEIGHT_RATIO,
        )}
      />
      <AppText role="heading" variant="headline" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
  },
  message: { width: '100%', maxWidth: 300 },
  actions: { minWidth: 220, gap: spacing.controlGap, paddingTop: 10 },
});
