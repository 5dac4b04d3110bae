import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { isDayDone } from '../../../domain/aftercare/planDays';
import type { PlanOverview } from '../../../domain/aftercare/planOverview';
import { aftercareMessages } from '../../i18n/aftercareMessages';
import { formatDayProgress } from '../../i18n/planFormats';
import { joinDetails } from '../../i18n/textFormats';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { AddPhotoRow } from './AddPhotoRow';
import { ChecklistRow } from './ChecklistRow';
import { OverdueRow } from './OverdueRow';
import { StepRow } from './StepRow';

interface TodaySectionProps {
  overview: PlanOverview;
}

export const TodaySection = ({ overview }: TodaySectionProps): ReactNode => {
  const { plan, currentDay, overdueSteps } = overview;
  return (
    <Section
      title={joinDetails(
        aftercareMessages.today,
        formatDayProgress(currentDay),
      )}
    >
      <RowGroup>
        {currentDay.steps.map(step => (
          <StepRow key={step.key} planId={plan.id} step={step} />
        ))}
        {isDayDone(currentDay) && (
          <ChecklistRow
            icon={Sparkles}
            color="success"
            text={aftercareMessages.allDoneToday}
          />
        )}
        {overdueSteps.length > 0 && <OverdueRow overview={overview} />}
        <AddPhotoRow
          pieceId={plan.pieceId}
          text={aftercareMessages.addTodayPhoto}
        />
      </RowGroup>
    </Section>
  );
};
