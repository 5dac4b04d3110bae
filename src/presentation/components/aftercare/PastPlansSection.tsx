import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { aftercareMessages } from '../../i18n/aftercareMessages';
import { CardRow } from '../common/CardRow';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';

interface PastPlansSectionProps {
  planCount: number;
}

export const PastPlansSection = ({
  planCount,
}: PastPlansSectionProps): ReactNode => {
  const navigation = useNavigation();
  return (
    <Section title={aftercareMessages.groups.pastPlans.title}>
      <RowGroup>
        <CardRow
          icon={Archive}
          title={aftercareMessages.pastPlansRow}
          subtitle={aftercareMessages.formatPlanCount(planCount)}
          onPress={() =>
            navigation.navigate('PlanList', { groupName: 'pastPlans' })
          }
        />
      </RowGroup>
    </Section>
  );
};
