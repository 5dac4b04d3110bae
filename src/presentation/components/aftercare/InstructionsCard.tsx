import Pin from 'lucide-react-native/icons/pin';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PlanOverview } from '../../../domain/aftercare/planOverview';
import { aftercareMessages } from '../../i18n/aftercareMessages';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';

const COLLAPSED_LINE_COUNT = 4;
/** A longer text starts collapsed, so that the steps below it stay in view. */
const MAX_EXPANDED_LENGTH = 240;

interface InstructionsCardProps {
  overview: PlanOverview;
}

export const InstructionsCard = ({
  overview,
}: InstructionsCardProps): ReactNode => {
  const [isExpanded, setIsExpanded] = useState(false);
  const text = overview.plan.artistInstructions;
  if (!text) {
    return null;
  }

  const messages = aftercareMessages.instructions;
  const canCollapse =
    text.length > MAX_EXPANDED_LENGTH ||
    text.split('\n').length > COLLAPSED_LINE_COUNT;
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Icon icon={Pin} size={15} />
        <AppText
          variant="sectionLabel"
          color="textSecondary"
          style={styles.label}
        >
          {overview.isForClient ? messages.client : messages.own}
        </AppText>
      </View>
      <AppText
        numberOfLines={
          canCollapse && !isExpanded ? COLLAPSED_LINE_COUNT : undefined
        }
      >
        {text}
      </AppText>
      {canCollapse && (
        <Button
          label={isExpanded ? messages.collapse : messages.expand}
          variant="text"
          style={styles.toggle}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 6 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flex: 1 },
  toggle: { alignSelf: 'flex-start', marginLeft: -12, marginVertical: -10 },
});
