import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactNode } from 'react';
import { getClientPlans } from '../../../domain/aftercare/planQueries';
import { aftercareMessages } from '../../i18n/aftercareMessages';
import { commonMessages } from '../../i18n/commonMessages';
import { useAppState } from '../../store/storeContext';
import { CardRow } from '../common/CardRow';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { PlanRow } from './PlanRow';

interface ClientPlansSectionProps {
  clientId: string;
}

export const ClientPlansSection = ({
  clientId,
}: ClientPlansSectionProps): ReactNode => {
  const navigation = useNavigation();
  const plans = useAppState(state => state.data.plans);
  const pieces = useAppState(state => state.data.pieces);
  const clientPlans = useMemo(
    () => getClientPlans({ plans, pieces }, clientId),
    [clientId, pieces, plans],
  );

  return (
    <Section title={commonMessages.tabs.Aftercare}>
      <RowGroup>
        {clientPlans.map(plan => (
          <PlanRow key={plan.id} planId={plan.id} hasClientName={false} />
        ))}
        <CardRow
          icon={Plus}
          title={aftercareMessages.assign}
          onPress={() => navigation.navigate('StartPlan', { clientId })}
        />
      </RowGroup>
    </Section>
  );
};
