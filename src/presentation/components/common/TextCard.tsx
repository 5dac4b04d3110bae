import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Card } from './Card';

interface TextCardProps {
  label: string;
  /** The card is omitted without text. */
  text?: string;
}

export const TextCard = ({ label, text }: TextCardProps): ReactNode =>
  text ? (
    <Card style={styles.card}>
      <AppText variant="sectionLabel" color="textSecondary">
        {label}
      </AppText>
      <AppText selectable>{text}</AppText>
    </Card>
  ) : null;

const styles = StyleSheet.create({
  card: { gap: 4 },
});
