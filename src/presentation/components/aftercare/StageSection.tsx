import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { HealingStage } from '../../../domain/entities/aftercareContent';
import { planMessages } from '../../i18n/planMessages';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { BulletList } from './BulletList';

interface GuidanceRowProps {
  icon: LucideIcon;
  title: string;
  children: ReactNode;
}

const GuidanceRow = ({
  icon,
  title,
  children,
}: GuidanceRowProps): ReactNode => (
  <View style={styles.row}>
    <Icon icon={icon} />
    <View style={styles.texts}>
      <AppText variant="rowTitle">{title}</AppText>
      {children}
    </View>
  </View>
);

interface StageSectionProps {
  stage: HealingStage;
}

export const StageSection = ({ stage }: StageSectionProps): ReactNode => (
  <Section title={stage.title}>
    <RowGroup>
      <GuidanceRow icon={Eye} title={planMessages.detail.expect}>
        <AppText>{stage.expectation}</AppText>
      </GuidanceRow>
      <GuidanceRow icon={Ban} title={planMessages.detail.avoid}>
        <BulletList items={stage.avoidItems} />
      </GuidanceRow>
    </RowGroup>
  </Section>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.cardGap,
    padding: spacing.cardPadding,
  },
  texts: { flex: 1, gap: 6 },
});
