import type { ReactNode } from 'react';
import { Button } from '../../components/common/Button';
import { MissingRecordScreen } from '../../components/common/MissingRecordScreen';
import { MessageComposer } from '../../components/messages/MessageComposer';
import { useClient } from '../../hooks/useClient';
import { useResolvedPlan } from '../../hooks/usePlanOverview';
import { commonMessages } from '../../i18n/commonMessages';
import { formatPlanMessage } from '../../i18n/formatPlanMessage';
import { planMessages } from '../../i18n/planMessages';
import type { ScreenProps } from '../../navigation/routes';
import { useAppState } from '../../store/storeContext';

export const PlanMessageScreen = ({
  navigation,
  route,
}: ScreenProps<'PlanMessage'>): ReactNode => {
  const resolvedPlan = useResolvedPlan(route.params.planId);
  const client = useClient(resolvedPlan?.piece.clientId);
  const settings = useAppState(state => state.data.settings);
  const title = planMessages.detail.send;
  if (!resolvedPlan) {
    return <MissingRecordScreen title={title} />;
  }

  return (
    <MessageComposer
      title={title}
      clientId={client?.id}
      initialText={formatPlanMessage({
        ...resolvedPlan,
        clientName: client?.name,
        settings,
      })}
      followUpAction={
        <Button label={commonMessages.done} onPress={navigation.goBack} />
      }
    />
  );
};
