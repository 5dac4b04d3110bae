import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

interface SectionProps {
  title: string;
  children?: ReactNode;
}

export const Section = ({ title, children }: SectionProps): ReactNode => (
  <View style={styles.section}>
    <AppText role="heading" variant="sectionLabel" color="textSecondary">
      {title}
    </AppText>
    {children}
  </View>
);

const styles = StyleSheet.create({
  section: { gap: 10, paddingTop: 6 },
});
