import CheckCheck from 'lucide-react-native/icons/check-check';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { isDayDone, type PlanDay } from '../../../domain/aftercare/planDays';
import type { PlanOverview } from '../../../domain/aftercare/planOverview';
import { usePlanCommands } from '../../hooks/usePlanCommands';
import { formatDate } from '../../i18n/dateFormats';
import { formatDayProgress } from '../../i18n/planFormats';
import { planMessages } from '../../i18n/planMessages';
import { joinDetails } from '../../i18n/textFormats';
import { useAppState } from '../../store/storeContext';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { ChecklistRow } from './ChecklistRow';
import { StepRow } from './StepRow';

interface DaySectionProps {
  overview: PlanOverview;
  day: PlanDay;
}

export const DaySection = ({ overview, day }: DaySectionProps): ReactNode => {
  const { plan, isForClient } = overview;
  const today = useAppState(state => state.today);
  const { setStepsDone, editNote } = usePlanCommands(plan.id);
  const isDone = isDayDone(day);
  const messages = planMessages.detail;

  return (
    <Section
      title={joinDetails(
        formatDate(day.date, 'long', today),
        !isForClient && formatDayProgress(day),
      )}
    >
      <RowGroup>
        {day.steps.map(step => (
          <StepRow
            key={step.key}
            planId={plan.id}
            step={step}
            isReadOnly={isForClient}
          />
        ))}
        {!isForClient && (
          <ChecklistRow
            icon={isDone ? Undo2 : CheckCheck}
            color="accent"
            text={isDone ? messages.uncheckDay : messages.checkDay}
            onPress={() => setStepsDone(day.steps, !isDone)}
          />
        )}
        <ChecklistRow
          icon={NotebookPen}
          color={day.note === undefined ? 'accent' : undefined}
          text={day.note ?? messages.addNote}
          onPress={() => editNote(day.date)}
        />
      </RowGroup>
    </Section>
  );
};
