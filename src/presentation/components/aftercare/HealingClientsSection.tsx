import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { AftercarePlan } from '../../../domain/entities/aftercare';
import { aftercareMessages } from '../../i18n/aftercareMessages';
import { CardRow } from '../common/CardRow';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { PlanRow } from './PlanRow';

const MAX_ROW_COUNT = 6;

interface HealingClientsSectionProps {
  plans: readonly AftercarePlan[];
}

export const HealingClientsSection = ({
  plans,
}: HealingClientsSectionProps): ReactNode => {
  const navigation = useNavigation();
  return (
    <Section title={aftercareMessages.groups.clientPlans.title}>
      <RowGroup>
        {plans.slice(0, MAX_ROW_COUNT).map(plan => (
          <PlanRow key={plan.id} planId={plan.id} />
        ))}
        {plans.length > MAX_ROW_COUNT && (
          <CardRow
            title={aftercareMessages.formatShowAll(plans.length)}
            onPress={() =>
              navigation.navigate('PlanList', { groupName: 'clientPlans' })
            }
          />
        )}
      </RowGroup>
    </Section>
  );
};
