import type { ReactNode } from 'react';
import { usePlanGroups } from '../../hooks/usePlanGroups';
import { aftercareMessages } from '../../i18n/aftercareMessages';
import { useAppState } from '../../store/storeContext';
import { ScrollContent } from '../common/ScrollContent';
import { Section } from '../common/Section';
import { ReminderBanner } from '../reminders/ReminderBanner';
import { HealingClientsSection } from './HealingClientsSection';
import { LibrarySections } from './LibrarySections';
import { NoPlans } from './NoPlans';
import { OwnPlanSection } from './OwnPlanSection';
import { PastPlansSection } from './PastPlansSection';
import { SafetyNote } from './SafetyNote';

export const AftercareOverview = (): ReactNode => {
  const { ownPlans, clientPlans, pastPlans } = usePlanGroups();
  const newestPlanId = useAppState(state => state.data.plans.at(-1)?.id);
  const hasOwnPlans = ownPlans.length > 0;
  const hasClientPlans = clientPlans.length > 0;

  return (
    // The key scrolls back to the top when a plan is started.
    <ScrollContent key={newestPlanId}>
      {hasOwnPlans || hasClientPlans ? <ReminderBanner /> : <NoPlans />}
      {hasOwnPlans && hasClientPlans && (
        <Section title={aftercareMessages.groups.ownPlans.title} />
      )}
      {ownPlans.map(plan => (
        <OwnPlanSection key={plan.id} planId={plan.id} />
      ))}
      {hasClientPlans && <HealingClientsSection plans={clientPlans} />}
      <SafetyNote />
      <LibrarySections />
      {pastPlans.length > 0 && (
        <PastPlansSection planCount={pastPlans.length} />
      )}
    </ScrollContent>
  );
};
