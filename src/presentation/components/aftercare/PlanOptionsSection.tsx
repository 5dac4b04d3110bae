import Archive from 'lucide-react-native/icons/archive';
import Bandage from 'lucide-react-native/icons/bandage';
import Bell from 'lucide-react-native/icons/bell';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactNode } from 'react';
import { getLastDate } from '../../../domain/aftercare/planDays';
import type { PlanOverview } from '../../../domain/aftercare/planOverview';
import { usePlanCommands } from '../../hooks/usePlanCommands';
import { usePlanReminderWarning } from '../../hooks/usePlanReminderWarning';
import { formatDate, formatTimeOfDay } from '../../i18n/dateFormats';
import { planMessages } from '../../i18n/planMessages';
import { joinDetails } from '../../i18n/textFormats';
import { useAppState } from '../../store/storeContext';
import { CardRow } from '../common/CardRow';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { LinkedPieceCard } from '../gallery/LinkedPieceCard';

interface PlanOptionsSectionProps {
  overview: PlanOverview;
}

export const PlanOptionsSection = ({
  overview,
}: PlanOptionsSectionProps): ReactNode => {
  const { plan, template, phase, isForClient } = overview;
  const locale = useAppState(state => state.locale);
  const reminderWarning = usePlanReminderWarning(plan.reminderTime);
  const { editPlan, endPlan } = usePlanCommands(plan.id);
  const { detail, editor } = planMessages;

  return (
    <Section title={detail.optionsSection}>
      <RowGroup>
        {(phase === 'upcoming' || phase === 'running') && (
          <CardRow
            icon={Bell}
            title={editor[isForClient ? 'client' : 'own'].reminder}
            subtitle={joinDetails(
              isForClient &&
                formatDate(getLastDate(plan.startDate, template), 'short'),
              formatTimeOfDay(plan.reminderTime, locale),
              reminderWarning,
            )}
            onPress={editPlan}
          />
        )}
        <CardRow
          icon={Bandage}
          title={editor.dressing}
          subtitle={editor.formatDressing(plan.dressingDayCount)}
          onPress={editPlan}
        />
        <CardRow
          icon={Pin}
          title={
            plan.artistInstructions
              ? detail.editInstructions
              : detail.addInstructions
          }
          onPress={editPlan}
        />
      </RowGroup>
      <LinkedPieceCard pieceId={plan.pieceId} />
      {phase !== 'archived' && (
        <RowGroup>
          <CardRow
            icon={Archive}
            title={detail.end}
            hasChevron={false}
            onPress={endPlan}
          />
        </RowGroup>
      )}
    </Section>
  );
};
